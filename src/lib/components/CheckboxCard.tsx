import type {ReactElement, ReactNode} from 'react';

import {AppIcon} from './AppIcon';
import {AppText} from './AppText';
import {Row, RowBody} from './Row';
import {SurfaceCard} from './SurfaceCard';

interface CheckboxCardProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Shown below the label. */
  children?: ReactNode;
}

export function CheckboxCard({
  label,
  isChecked,
  onChange,
  children,
}: CheckboxCardProps): ReactElement {
  return (
    <SurfaceCard
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}>
      <Row>
        <AppIcon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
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
