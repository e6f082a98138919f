import {type ReactElement, memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {LightIdentity} from '@domain/light';
import {formatModelName} from '@domain/models';
import type {NearbyLight} from '@domain/nearbyLights';
import {AppText, ReadoutText} from '@lib/components/AppText';
import {ModelGlyph} from '@lib/components/ModelGlyph';
import {Row, RowBody} from '@lib/components/Row';
import {SignalStrength} from '@lib/components/SignalStrength';
import {StatusChip} from '@lib/components/StatusChip';
import {SurfaceCard} from '@lib/components/SurfaceCard';
import {joinDetails} from '@lib/format/text';
import {useAppStore} from '@lib/hooks/useAppStore';
import {DISABLED_OPACITY, createStylesHook} from '@lib/theme';

interface NearbyLightRowProps {
  light: NearbyLight;
  serialTail: string;
  isNearest: boolean;
  onSelect: (light: LightIdentity) => void;
}

export const NearbyLightRow = memo(function NearbyLightRow({
  light,
  serialTail,
  isNearest,
  onSelect,
}: NearbyLightRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const savedLight = useAppStore(state => state.savedLights[light.id]);
  const modelName = formatModelName(light.model);
  const nickname = savedLight?.nickname;

  return (
    <SurfaceCard
      onPress={() => onSelect(light)}
      accessibilityHint={t('scan.connectHint')}
      style={!light.isInRange && styles.dimmedCard}>
      <Row>
        <View style={!light.isInRange && styles.dimmedGlyph}>
          <ModelGlyph model={light.model} />
        </View>
        <RowBody>
          <Row gap="sm" canWrap>
            <AppText
              variant="titleMedium"
              color={light.isInRange ? 'onSurface' : 'onSurfaceVariant'}>
              {nickname || modelName}
            </AppText>
            {savedLight && (
              <StatusChip tone="warning" label={t('scan.known')} />
            )}
          </Row>
          <ReadoutText color="onSurfaceVariant">
            {nickname
              ? joinDetails(modelName, serialTail)
              : t('scan.serial', {tail: serialTail})}
          </ReadoutText>
        </RowBody>
        <SignalStrength
          rssi={light.isInRange ? light.rssi : null}
          isNearest={isNearest}
        />
      </Row>
    </SurfaceCard>
  );
});

// The text keeps its contrast; only the card and the glyph fade.
const useStyles = createStylesHook(({colors}) => ({
  dimmedCard: {backgroundColor: colors.background},
  dimmedGlyph: {opacity: DISABLED_OPACITY},
}));
