import type {ReactElement, ReactNode} from 'react';

import {AppIcon} from './AppIcon';
import {AppText} from './AppText';
import {Row, RowBody} from './Row';
import {SurfaceCard} from './SurfaceCard';

const ICONS = {
  checkbox: {checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline'},
  radio: {checked: 'radiobox-marked', unchecked: 'radiobox-blank'},
} as const;

interface SelectionCardProps {
  role: keyof typeof ICONS;
  label: string;
  isChecked: boolean;
  onPress: () => void;
  /** Shown below the label. */
  children?: ReactNode;
}

export function SelectionCard({
  role,
  label,
  isChecked,
  onPress,
  children,
}: SelectionCardProps): ReactElement {
  return (
    <SurfaceCard role={role} aria-checked={isChecked} onPress={onPress}>
      <Row>
        <AppIcon
          name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
          color={isChecked ? 'primary' : 'outline'}
        />
        <RowBody>
          <AppText variant="titleMedium">{label}</AppText>
          {children}
        </RowBody>
      </Row>
    </SurfaceCard>
  );
}
