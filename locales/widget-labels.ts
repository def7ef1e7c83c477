import en from '@/locales/en/widget.json';
import es from '@/locales/es/widget.json';
import fr from '@/locales/fr/widget.json';
import it from '@/locales/it/widget.json';
import type { Language } from '@/locales/languages';

// Separate from the i18next resources, so that the widget process loads only these strings.
const WIDGET_LABELS: Record<Language, typeof en> = { en, es, fr, it };

export function getWidgetLabels(language: Language): typeof en {
  return WIDGET_LABELS[language];
}
