import type {ParseKeys} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ActionButton} from '@lib/components/ActionButton';
import {AppIcon} from '@lib/components/AppIcon';
import {AppText} from '@lib/components/AppText';
import {Row, RowBody} from '@lib/components/Row';
import {useAnnouncement} from '@lib/hooks/useAnnouncement';
import {useAppStore} from '@lib/hooks/useAppStore';
import {useConnectedLightId} from '@lib/hooks/useLight';
import {RADII, SPACING, TONES, useAppTheme} from '@lib/theme';

import {useOpenSavedLight} from '../../../useOpenSavedLight';
import {useStackNavigation} from '../../../useStackNavigation';
import type {FindingText, FixRoute} from '../describeFinding';

const ROUTE_LABEL_KEYS: Record<FixRoute, ParseKeys> = {
  Profile: 'report.openProfile',
  Thresholds: 'report.openThresholds',
  Firmware: 'report.openFirmware',
};

interface FindingCardProps {
  lightId: string;
  text: FindingText;
}

export function FindingCard({
  lightId,
  text: {tone, icon, title, evidence, advice, fixRoute},
}: FindingCardProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const navigation = useStackNavigation();
  const openSavedLight = useOpenSavedLight();
  const isConnected = useConnectedLightId() === lightId;
  const isSaved = useAppStore(state => lightId in state.savedLights);
  const {background, foreground} = TONES[tone];
  useAnnouncement(title);

  return (
    <View style={[styles.card, {backgroundColor: colors[background]}]}>
      <Row accessible style={styles.content}>
        <AppIcon name={icon} color={foreground} />
        <RowBody style={styles.text}>
          <AppText role="heading" variant="titleMedium" color={foreground}>
            {title}
          </AppText>
          <AppText color={foreground}>{evidence}</AppText>
          <AppText variant="titleSmall" color={foreground}>
            {advice}
          </AppText>
        </RowBody>
      </Row>
      {fixRoute && isConnected && (
        <ActionButton
          label={t(ROUTE_LABEL_KEYS[fixRoute])}
          onPress={() => navigation.navigate(fixRoute, {lightId})}
        />
      )}
      {fixRoute && !isConnected && isSaved && (
        <ActionButton
          variant="outlined"
          label={t('report.connectToFix')}
          onPress={() => openSavedLight(lightId)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADII.card, padding: SPACING.lg, gap: SPACING.md},
  content: {alignItems: 'flex-start'},
  text: {gap: SPACING.xs},
});
