import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, type ReactElement } from 'react';

import { MessageState, SearchField } from '../../../components';
import { removeInvisibleCharacters } from '../../../core/text/invisibleCharacters';
import { getTranslator } from '../../../i18n';

const tCommon = getTranslator('common');
const tStorage = getTranslator('storage');

const DEBOUNCE_DELAY_MS = 300;

interface PrefixSearch {
  /** Follows the typed text after a pause, because each new prefix costs a request. */
  prefix: string;
  searchField: ReactElement;
  /** `null` without a prefix. */
  noMatchState: ReactElement | null;
}

export function usePrefixSearch(): PrefixSearch {
  const [searchText, setSearchText] = useState('');
  const [prefix, setPrefix] = useState('');
  const typedPrefix = removeInvisibleCharacters(searchText).trim();

  useEffect(() => {
    const timer = setTimeout(
      () => setPrefix(typedPrefix),
      typedPrefix === '' ? 0 : DEBOUNCE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [typedPrefix]);

  return {
    prefix,
    searchField: (
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={tStorage('prefixSearch.placeholder')}
      />
    ),
    noMatchState:
      prefix === '' ? null : (
        <MessageState
          icon={SearchX}
          tone="neutral"
          title={tStorage('prefixSearch.noMatch', { prefix })}
          message={tStorage('prefixSearch.noMatchHint')}
          action={{
            label: tCommon('search.clear'),
            variant: 'secondary',
            onPress: () => setSearchText(''),
          }}
        />
      ),
  };
}
