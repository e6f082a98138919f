import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';

import {AppIcon} from '@lib/components/AppIcon';
import {AppText} from '@lib/components/AppText';
import {NIGHT_GRAPH_HEIGHT, NightGraph} from '@lib/components/NightGraph';
import {Row, RowBody} from '@lib/components/Row';
import {SurfaceCard} from '@lib/components/SurfaceCard';
import {formatProfileName} from '@lib/format/settings';
import {useLightValue} from '@lib/hooks/useLight';
import {PANEL_COLORS} from '@lib/theme';

import {useStackNavigation} from '../../../useStackNavigation';

export function ProfileTile({lightId}: {lightId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {status, data: profile} = useLightValue(lightId, 'profile');
  const openProfile = (): void => navigation.navigate('Profile', {lightId});

  switch (status) {
    case 'pending':
      return (
        <SurfaceCard variant="panel">
          <TileHeading
            caption={t('settings.groups.profile')}
            title={t('overview.reading')}
          />
          <View aria-hidden style={styles.placeholder}>
            <ActivityIndicator color={PANEL_COLORS.panelAccent} />
          </View>
        </SurfaceCard>
      );
    case 'error':
      return (
        <SurfaceCard variant="panel" onPress={openProfile}>
          <TileHeading
            caption={t('settings.groups.profile')}
            title={t('overview.unreadable')}
          />
        </SurfaceCard>
      );
    case 'success':
      return (
        <SurfaceCard variant="panel" onPress={openProfile}>
          <TileHeading
            caption={
              profile.profileKind === 'preset'
                ? t('overview.presetCaption', {presetId: profile.presetId})
                : t('overview.timedCaption')
            }
            title={formatProfileName(t, profile)}
          />
          <NightGraph profile={profile} />
        </SurfaceCard>
      );
  }
}

interface TileHeadingProps {
  caption: string;
  title: string;
}

function TileHeading({caption, title}: TileHeadingProps): ReactElement {
  return (
    <Row>
      <RowBody>
        <AppText color="panelCaption">{caption}</AppText>
        <AppText variant="headlineSmall" color="onPanel">
          {title}
        </AppText>
      </RowBody>
      <AppIcon name="chevron-right" color="panelCaption" />
    </Row>
  );
}

const styles = StyleSheet.create({
  placeholder: {height: NIGHT_GRAPH_HEIGHT, justifyContent: 'center'},
});
