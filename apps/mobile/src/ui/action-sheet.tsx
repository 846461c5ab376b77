import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { RowGroup } from './card.tsx';
import { Icon } from './icon.tsx';
import { Sheet } from './sheet.tsx';
import { Text } from './text.tsx';
import { HEIGHTS, SPACING } from './tokens.ts';
import { Touchable } from './touchable.tsx';

export interface SheetAction {
  icon: LucideIcon;
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  actions: SheetAction[];
  /** Shown above the actions. */
  children?: ReactNode;
}

/** A menu. The chosen action runs once the sheet has gone, so it may present a dialog, a picker or a sheet. */
export function ActionSheet({ isOpen, onClose, actions, children, ...titles }: ActionSheetProps): ReactNode {
  const [chosenAction, setChosenAction] = useState<SheetAction | null>(null);

  function finishClosing(): void {
    setChosenAction(null);
    onClose();
    chosenAction?.onPress();
  }

  return (
    <Sheet {...titles} isOpen={isOpen && chosenAction === null} onClose={finishClosing}>
      {children}
      <RowGroup>
        {actions.map((action) => (
          <Touchable key={action.label} onPress={() => setChosenAction(action)} style={styles.row}>
            <Icon icon={action.icon} color={action.isDestructive ? 'danger' : 'accent'} />
            <Text variant="row" color={action.isDestructive ? 'danger' : 'text'} style={styles.label}>
              {action.label}
            </Text>
          </Touchable>
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: HEIGHTS.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
});
