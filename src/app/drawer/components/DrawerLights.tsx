import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider, TouchableRipple} from 'react-native-paper';

import {type Light, formatLightName} from '@domain/light';
import {formatModelName} from '@domain/models';
import {findRecentLights} from '@domain/savedLights';
import {AppText} from '@lib/components/AppText';
import {ModelGlyph} from '@lib/components/ModelGlyph';
import {Row, RowBody} from '@lib/components/Row';
import {SectionHeader} from '@lib/components/SectionHeader';
import {useAppStore} from '@lib/hooks/useAppStore';
import {useConnectedLightId} from '@lib/hooks/useLight';
import {RADII, SPACING} from '@lib/theme';

import {useOpenSavedLight} from '../../useOpenSavedLight';

const MAX_LIGHT_COUNT = 5;

export function DrawerLights({onSelect}: {onSelect: () => void}): ReactElement {
  const {t} = useTranslation();
  const openSavedLight = useOpenSavedLight();
  const savedLights = useAppStore(state => state.savedLights);
  const connectedLightId = useConnectedLightId();
  const lights = useMemo(
    () => findRecentLights(Object.values(savedLights), MAX_LIGHT_COUNT),
    [savedLights],
  );

  function renderSection(
    title: string,
    sectionLights: Light[],
  ): ReactElement | null {
    if (sectionLights.length === 0) {
      return null;
    }
    return (
      <View style={styles.section}>
        <Divider style={styles.divider} />
        <SectionHeader title={title} />
        {sectionLights.map(light => (
          <TouchableRipple
            key={light.id}
            role="button"
            borderless
            style={styles.light}
            onPress={() => {
              openSavedLight(light.id);
              onSelect();
            }}>
            <Row>
              <ModelGlyph model={light.model} />
              <RowBody>
                <AppText variant="titleMedium" numberOfLines={1}>
                  {formatLightName(light, lights)}
                </AppText>
                <AppText color="onSurfaceVariant" numberOfLines={1}>
                  {light.site || formatModelName(light.model)}
                </AppText>
              </RowBody>
            </Row>
          </TouchableRipple>
        ))}
      </View>
    );
  }

  return (
    <>
      {renderSection(
        t('app.connectedLight'),
        lights.filter(({id}) => id === connectedLightId),
      )}
      {renderSection(
        t('app.recentLights'),
        lights.filter(({id}) => id !== connectedLightId),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: {paddingHorizontal: SPACING.xs},
  divider: {marginVertical: SPACING.sm},
  light: {
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
});
