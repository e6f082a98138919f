import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@lib/components/AppText';
import {IconTile} from '@lib/components/IconTile';
import {Row, RowBody} from '@lib/components/Row';
import {SurfaceCard} from '@lib/components/SurfaceCard';
import {RADII, createStylesHook} from '@lib/theme';

interface MotionSwitchProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole card is the switch, so that it can be operated with gloves. */
export function MotionSwitch({
  isOn,
  onChange,
}: MotionSwitchProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <SurfaceCard
      role="switch"
      aria-label={t('motion.sensing')}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}>
      <Row>
        <IconTile icon={isOn ? 'motion-sensor' : 'motion-sensor-off'} />
        <RowBody>
          <AppText variant="titleMedium">{t('motion.sensing')}</AppText>
          <AppText color="onSurfaceVariant">
            {t('motion.sensingDescription')}
          </AppText>
        </RowBody>
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <View style={[styles.thumb, isOn && styles.activeThumb]} />
        </View>
      </Row>
    </SurfaceCard>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  activeTrack: {borderColor: colors.primary, backgroundColor: colors.primary},
  thumb: {
    width: 16,
    height: 16,
    marginLeft: 6,
    borderRadius: RADII.round,
    backgroundColor: colors.outline,
  },
  activeThumb: {
    width: 24,
    height: 24,
    marginLeft: 22,
    backgroundColor: colors.onPrimary,
  },
}));
