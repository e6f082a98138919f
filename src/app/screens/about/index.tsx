import Constants from 'expo-constants';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {MODEL_CODES, formatModelName} from '@domain/models';
import {AppText, ReadoutText} from '@lib/components/AppText';
import {BrandMark} from '@lib/components/BrandMark';
import {IconTile} from '@lib/components/IconTile';
import {ModelGlyph} from '@lib/components/ModelGlyph';
import {Row, RowBody} from '@lib/components/Row';
import {Screen, ScreenScrollView, layoutStyles} from '@lib/components/Screen';
import {SectionHeader} from '@lib/components/SectionHeader';
import {SurfaceCard} from '@lib/components/SurfaceCard';
import {SPACING} from '@lib/theme';

import {ScreenHeader} from '../../header';

const FACTS = [
  {topic: 'verified', icon: 'check-decagram-outline'},
  {topic: 'offline', icon: 'cloud-off-outline'},
  {topic: 'privacy', icon: 'shield-lock-outline'},
] as const;

export function AboutScreen(): ReactElement {
  const {t} = useTranslation();
  const version = Constants.expoConfig?.version;
  return (
    <Screen>
      <ScreenHeader title={t('about.title')} />
      <ScreenScrollView>
        <SurfaceCard variant="panel">
          <Row>
            <BrandMark size={80} />
            <RowBody>
              <AppText variant="headlineSmall" color="onPanel">
                {t('app.name')}
              </AppText>
              <AppText color="panelCaption">{t('app.tagline')}</AppText>
              {version && (
                <ReadoutText color="panelCaption">
                  {t('about.version', {version})}
                </ReadoutText>
              )}
            </RowBody>
          </Row>
        </SurfaceCard>
        <SurfaceCard contentStyle={layoutStyles.cardGap}>
          {FACTS.map(({topic, icon}) => (
            <Row key={topic} accessible>
              <IconTile icon={icon} />
              <RowBody>
                <AppText variant="titleMedium">
                  {t(`about.${topic}Title`)}
                </AppText>
                <AppText color="onSurfaceVariant">
                  {t(`about.${topic}Message`)}
                </AppText>
              </RowBody>
            </Row>
          ))}
        </SurfaceCard>
        <SectionHeader title={t('about.modelsTitle')} />
        <SurfaceCard contentStyle={styles.models}>
          {MODEL_CODES.map(model => (
            <Row key={model} gap="sm" style={styles.model}>
              <ModelGlyph model={model} />
              <AppText variant="titleSmall">{formatModelName(model)}</AppText>
            </Row>
          ))}
          <AppText color="onSurfaceVariant">{t('about.modelsMessage')}</AppText>
        </SurfaceCard>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  models: {flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md},
  model: {minWidth: '50%'},
});
