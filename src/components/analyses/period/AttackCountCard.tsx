import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartCard } from '../../charts/ChartCard';
import { joinLabels } from '../../common/joinLabels';

interface AttackCountCardProps {
  title: string;
  categoryHeader: string;
  categories: { label: string; count: number }[];
  footer?: ReactNode;
  children: ReactNode;
}

/** A chart of attack counts per category, with the table and spoken summary of those counts. */
export function AttackCountCard({
  title,
  categoryHeader,
  categories,
  footer,
  children,
}: AttackCountCardProps): ReactNode {
  const { t } = useTranslation();
  const descriptions = categories.map(({ label, count }) =>
    joinLabels(label, t('common.attackCount', { count })),
  );
  return (
    <ChartCard
      title={title}
      summary={descriptions.join('. ')}
      table={{
        headers: [categoryHeader, t('analyses.kpis.attacks')],
        rows: categories.map(({ label, count }) => [label, String(count)]),
      }}
      footer={footer}
    >
      {children}
    </ChartCard>
  );
}
