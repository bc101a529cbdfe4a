// Which palettes the Library shows, in what order and in which view.
import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';
import { useCollection } from '../../contexts/DataContext';
import { useHeldWhileCovered } from '../../hooks/useHeldWhileCovered';
import { useViewMode } from '../../hooks/useViewMode';
import { browse, tagsIn } from '../../utils/records/browse';
import { SEARCH_DELAY_MS } from './constants';

export function useLibrary() {
  const palettes = useHeldWhileCovered(useCollection('palettes').data);
  const [chosenView, setView] = useViewMode();
  const view = useHeldWhileCovered(chosenView);
  const [search, setSearch] = useState('');
  const [query, setQuery] = useState('');
  const [chosenTag, setTag] = useState(null);
  const [sort, setSort] = useState('updated');

  const setQuerySoon = useMemo(() => debounce(setQuery, SEARCH_DELAY_MS), []);
  useEffect(() => setQuerySoon.cancel, [setQuerySoon]);

  const tags = useMemo(() => tagsIn(palettes), [palettes]);
  // A tag whose last palette is gone stops filtering.
  const tagKey = tags.some((tag) => tag.key === chosenTag) ? chosenTag : null;
  const shown = useMemo(() => browse(palettes, { query, tagKey, sort }), [palettes, query, tagKey, sort]);

  return {
    isEmpty: palettes.length === 0,
    shown,
    view,
    setView,
    query,
    filters: {
      search,
      tags,
      tagKey,
      sort,
      onTag: setTag,
      onSort: setSort,
      onSearch(text) {
        setSearch(text);
        setQuerySoon(text);
      },
    },
    clearFilters() {
      setQuerySoon.cancel();
      setSearch('');
      setQuery('');
      setTag(null);
    },
  };
}
