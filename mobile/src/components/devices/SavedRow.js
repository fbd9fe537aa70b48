import { useTranslation } from 'react-i18next';

import { useLayout } from '../../hooks/useLayout';
import { Button, IconButton, Row } from '../ui';

/** An action is `{ label, onPress, icon }`; without an `icon` it is a text button. */
export function SavedRow({ icon, name, actions, ...rowProps }) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();

  function renderAction(action) {
    const accessibleName = t('namedAction', { action: action.label, name });
    return action.icon ? (
      <IconButton key={action.label} icon={action.icon} label={accessibleName} onPress={action.onPress} />
    ) : (
      <Button key={action.label} variant="ghost" isCompact aria-label={accessibleName} {...action} />
    );
  }

  return <Row icon={isNarrow ? undefined : icon} label={name} trailing={actions.map(renderAction)} {...rowProps} />;
}
