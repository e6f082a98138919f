import {DrawerActions, useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '@lib/components/AppText';
import {IconAction} from '@lib/components/IconAction';
import {Row, RowBody} from '@lib/components/Row';
import {SPACING} from '@lib/theme';

import {GlobalNotices} from './components/GlobalNotices';

/** The header never scrolls, so larger text would crowd out the content. */
const MAX_FONT_SIZE_MULTIPLIER = 1.4;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  children,
}: ScreenHeaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  const isDrawerScreen = navigation.getState()?.type === 'drawer';

  return (
    <View style={{paddingTop: top}}>
      <Row style={styles.bar}>
        {isDrawerScreen ? (
          <IconAction
            icon="menu"
            label={t('app.openMenu')}
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
        ) : (
          <IconAction
            icon="arrow-left"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <RowBody style={styles.titles}>
          <AppText
            role="heading"
            variant="titleLarge"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              color="onSurfaceVariant"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}>
              {subtitle}
            </AppText>
          ) : null}
        </RowBody>
        {children || <View style={styles.trailingSpace} />}
      </Row>
      <GlobalNotices />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {minHeight: 68, paddingHorizontal: SPACING.xs, columnGap: 0},
  titles: {paddingLeft: SPACING.xs},
  trailingSpace: {width: SPACING.md},
});
