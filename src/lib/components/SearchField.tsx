import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput} from 'react-native';

import {
  RADII,
  SPACING,
  TYPE_SCALE,
  createStylesHook,
  useAppTheme,
} from '../theme';
import {ActionButton} from './ActionButton';
import {AppIcon} from './AppIcon';
import {EmptyState} from './EmptyState';
import {IconAction} from './IconAction';
import {Row} from './Row';
import {PinnedContent} from './Screen';

interface SearchProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({
  query,
  onChangeQuery,
  placeholder,
}: SearchProps & {placeholder: string}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const styles = useStyles();
  return (
    <PinnedContent>
      <Row style={styles.field}>
        <AppIcon name="magnify" />
        <TextInput
          role="searchbox"
          aria-label={t('search.label')}
          value={query}
          onChangeText={onChangeQuery}
          placeholder={placeholder}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          autoCorrect={false}
          returnKeyType="search"
          style={styles.input}
        />
        {query !== '' && (
          <IconAction
            icon="close"
            label={t('search.clear')}
            onPress={() => onChangeQuery('')}
          />
        )}
      </Row>
    </PinnedContent>
  );
}

export function NoSearchMatch({
  query,
  onChangeQuery,
}: SearchProps): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      badge="magnify"
      title={t('search.noMatchTitle')}
      message={t('search.noMatchMessage', {query: query.trim()})}>
      <ActionButton
        variant="tonal"
        label={t('search.showAll')}
        onPress={() => onChangeQuery('')}
      />
    </EmptyState>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  field: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADII.round,
    backgroundColor: colors.surfaceVariant,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    fontFamily: TYPE_SCALE.bodyLarge.fontFamily,
    fontSize: TYPE_SCALE.bodyLarge.fontSize,
    color: colors.onSurface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
