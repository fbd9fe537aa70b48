rules_version = '2';

// Whatever no rule allows is denied: listing, and every other path. The Admin SDK is not subject to these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    match /backups/{userId} {
      allow get: if isOwner(userId);
      allow create: if isOwner(userId)
        && areBackupFields(request.resource.data.keys())
        && isValidBackup(request.resource.data);
      allow update: if isOwner(userId)
        && areBackupFields(request.resource.data.diff(resource.data).affectedKeys())
        && isValidBackup(request.resource.data);
      allow delete: if isOwner(userId) && areBackupFields(resource.data.keys());
    }

    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // Any other field, such as a role or a paid flag, can be added, changed and removed only by the server.
    function areBackupFields(fieldNames) {
      return fieldNames.hasOnly(
        ['version', 'settings', 'trustedHosts', 'routeProfiles', 'revokedHosts', 'deletedRoutes']
      );
    }

    // Mirrors core/backup/schema.js. Rules cannot iterate over a list, so the functions validate the items.
    function isValidBackup(backup) {
      return backup.version == 1
        && areValidSettings(backup.settings)
        && isBoundedList(backup.trustedHosts, 200)
        && isBoundedList(backup.routeProfiles, 200)
        && isBoundedList(backup.revokedHosts, 500)
        && isBoundedList(backup.deletedRoutes, 500);
    }

    function areValidSettings(settings) {
      return settings.keys().hasOnly(['language', 'theme', 'bufferMode', 'startOnBoot', 'updatedAt'])
        && settings.language in ['en', 'nl', 'de', 'fr']
        && settings.theme in ['system', 'light', 'dark']
        && settings.bufferMode in ['adaptive', 'extraStable']
        && settings.startOnBoot is bool
        && settings.updatedAt is int
        && settings.updatedAt >= 0;
    }

    function isBoundedList(value, maxCount) {
      return value is list && value.size() <= maxCount;
    }
  }
}
