import type { ReactNode } from 'react';
import { formatCountLabel } from './count-label.ts';
import { Toolbar } from './screen.tsx';
import { SegmentedControl } from './segmented-control.tsx';

interface StatusTabsProps<Status extends string> {
  statuses: readonly Status[];
  getLabel: (status: Status) => string;
  /** Undefined until they have loaded. */
  counts: Record<Status, number> | undefined;
  value: Status;
  onChange: (status: Status) => void;
  /** Controls above the tabs. */
  children?: ReactNode;
}

/** The toolbar of a list with one tab for each status, labelled with its count. */
export function StatusTabs<Status extends string>({
  statuses,
  getLabel,
  counts,
  value,
  onChange,
  children,
}: StatusTabsProps<Status>): ReactNode {
  const options = statuses.map((status) => ({
    value: status,
    label: formatCountLabel(getLabel(status), counts?.[status]),
  }));
  return (
    <Toolbar>
      {children}
      <SegmentedControl options={options} value={value} onChange={onChange} />
    </Toolbar>
  );
}
