import { formatInteger } from '@realtor/domain/formats/numbers';
import type { ReactNode } from 'react';
import { Toolbar } from './screen.tsx';
import { SegmentedControl } from './segmented-control.tsx';

interface StatusTabsProps<Status extends string> {
  statuses: readonly Status[];
  getLabel: (status: Status) => string;
  /** Undefined until they have loaded. */
  counts: Record<Status, number> | undefined;
  value: Status;
  onChange: (status: Status) => void;
}

/** The toolbar of a list with one tab for each status, labelled with its count. */
export function StatusTabs<Status extends string>({
  statuses,
  getLabel,
  counts,
  value,
  onChange,
}: StatusTabsProps<Status>): ReactNode {
  const options = statuses.map((status) => ({
    value: status,
    label: counts?.[status] ? `${getLabel(status)} ${formatInteger(counts[status])}` : getLabel(status),
  }));
  return (
    <Toolbar>
      <SegmentedControl options={options} value={value} onChange={onChange} />
    </Toolbar>
  );
}
