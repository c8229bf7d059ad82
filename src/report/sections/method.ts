import { renderNote, renderSection } from '../elements';
import { type Markup, markup } from '../markup';
import type { ReportLocale } from '../reportLocale';

const TOPICS = ['days', 'overuse', 'evidence', 'limits'] as const;

export function renderMethod({ t }: ReportLocale): Markup {
  return renderSection(
    t('report.method.title'),
    TOPICS.map((topic) =>
      renderNote(
        markup`<b>${t(`report.method.${topic}.label`)}</b> ${t(`report.method.${topic}.text`)}`,
      ),
    ),
  );
}
