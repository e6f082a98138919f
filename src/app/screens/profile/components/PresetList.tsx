import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {PRESETS} from '@domain/presets';
import {createPresetProfile} from '@domain/settings';
import {ProfileChoiceCard} from '@lib/components/ProfileChoiceCard';
import {layoutStyles} from '@lib/components/Screen';
import {StatusChip} from '@lib/components/StatusChip';

interface PresetListProps {
  activePresetId: number | null;
  selectedPresetId: number | null;
  onSelect: (presetId: number) => void;
}

export function PresetList({
  activePresetId,
  selectedPresetId,
  onSelect,
}: PresetListProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View role="radiogroup" style={layoutStyles.cardGap}>
      {PRESETS.map(({id, name}) => (
        <ProfileChoiceCard
          key={id}
          profile={createPresetProfile(id)}
          title={name}
          detail={t('profile.presetNumber', {presetId: id})}
          isSelected={id === selectedPresetId}
          onSelect={() => onSelect(id)}>
          {id === activePresetId && (
            <StatusChip tone="success" label={t('profile.active')} />
          )}
        </ProfileChoiceCard>
      ))}
    </View>
  );
}
