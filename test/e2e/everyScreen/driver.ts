import { i18n } from './appModules';
import { getButton, getField } from '../support/ticket';
import { getSurface } from './measurePage';

/** Returns actions that find controls by message key, so that a tour runs in either language. */
export function createDriver(page, locale) {
  const t = i18n.getFixedT(locale);
  const surface = getSurface(page);
  return {
    page,
    t,
    getText: message => (typeof message === 'function' ? message(t) : t(message)),
    tapButton: key => getButton(surface, t(key)).tap(),
    /** Taps the first button whose name contains the message. */
    tapRow: key =>
      surface
        .getByRole('button', { name: t(key) })
        .first()
        .tap(),
    tapTab: key =>
      surface
        .getByRole('tab', { name: t(key) })
        .first()
        .tap(),
    tapSwitch: key => surface.getByRole('switch', { name: t(key) }).tap(),
    fillField: (key, text) => getField(surface, t(key)).fill(text),
    openTab: name =>
      page
        .getByTestId('tab-bar')
        .getByRole('tab', { name: t(`tabs.${name}`) })
        .tap(),
    goBack: () => getButton(page, t('back')).tap(),
  };
}
