import { AppRoot } from '@roomchoir/mobile/src/components/app/AppRoot.js';
import { LayerHost } from '@roomchoir/mobile/src/components/ui/Layer.js';
import { LanguageProvider } from '@roomchoir/mobile/src/contexts/LanguageContext.js';
import { ThemeProvider } from '@roomchoir/mobile/src/contexts/ThemeContext.js';

/** What the app's UI kit needs outside the app. The dev controls are in English only. */
export function DevProviders({ theme, children }) {
  return (
    <AppRoot>
      <ThemeProvider preference={theme}>
        <LanguageProvider language="en">
          <LayerHost>{children}</LayerHost>
        </LanguageProvider>
      </ThemeProvider>
    </AppRoot>
  );
}
