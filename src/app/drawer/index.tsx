import {
  type DrawerContentComponentProps,
  DrawerContentScrollView,
  useDrawerStatus,
} from '@react-navigation/drawer';
import type {ParseKeys} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Drawer} from 'react-native-paper';

import type {IconName} from '@lib/components/AppIcon';
import {AppText} from '@lib/components/AppText';
import {BrandMark} from '@lib/components/BrandMark';
import {Row} from '@lib/components/Row';
import {RADII, SPACING, TILE_SIZE} from '@lib/theme';

import type {DrawerRoutes} from '../types';
import {DrawerLights} from './components/DrawerLights';

interface Destination {
  routeName: keyof DrawerRoutes;
  labelKey: ParseKeys;
  icon: IconName;
}

const DESTINATIONS: Destination[] = [
  {routeName: 'Scan', labelKey: 'scan.title', icon: 'bluetooth-audio'},
  {
    routeName: 'SavedLights',
    labelKey: 'savedLights.title',
    icon: 'bookmark-multiple-outline',
  },
  {routeName: 'Templates', labelKey: 'templates.title', icon: 'content-copy'},
  {routeName: 'Logs', labelKey: 'logs.title', icon: 'chart-box-outline'},
  {routeName: 'FirmwareLibrary', labelKey: 'firmware.title', icon: 'chip'},
  {routeName: 'About', labelKey: 'about.title', icon: 'information-outline'},
];

export function DrawerMenu({
  state,
  navigation,
}: DrawerContentComponentProps): ReactElement {
  const {t} = useTranslation();
  const isClosed = useDrawerStatus() === 'closed';
  const activeRouteName = state.routeNames[state.index];

  return (
    <DrawerContentScrollView
      role="navigation"
      aria-label={t('app.menu')}
      aria-hidden={isClosed}>
      <Row style={styles.brand}>
        <BrandMark size={TILE_SIZE} />
        <AppText variant="headlineSmall">{t('app.name')}</AppText>
      </Row>
      {DESTINATIONS.map(({routeName, labelKey, icon}) => (
        <Drawer.Item
          key={routeName}
          label={t(labelKey)}
          accessibilityLabel={t(labelKey)}
          icon={icon}
          active={routeName === activeRouteName}
          onPress={() => {
            navigation.navigate(routeName);
            navigation.closeDrawer();
          }}
          style={styles.item}
        />
      ))}
      <DrawerLights onSelect={navigation.closeDrawer} />
    </DrawerContentScrollView>
  );
}

const styles = StyleSheet.create({
  brand: {padding: SPACING.sm, marginBottom: SPACING.md},
  item: {
    marginHorizontal: 0,
    marginLeft: 0,
    marginRight: 0,
    borderRadius: RADII.round,
  },
});
