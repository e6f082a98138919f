import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {RADII, SPACING, createStylesHook} from '../theme';
import {ActionButton} from './ActionButton';
import {AppIcon} from './AppIcon';
import {EmptyState} from './EmptyState';
import {IconAction} from './IconAction';
import {PlainInput} from './PlainInput';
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
  const styles = useStyles();
  return (
    <PinnedContent>
      <Row style={styles.field}>
        <AppIcon name="magnify" />
        <PlainInput
          variant="bodyLarge"
          role="searchbox"
          aria-label={t('search.label')}
          value={query}
          onChangeText={onChangeQuery}
          placeholder={placeholder}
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
  },
}));
