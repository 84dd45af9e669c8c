import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, type TextInput, View } from 'react-native';
import TextField from '../components/TextField';
import { space } from '../lib/theme';

interface SearchListProps<Item> {
  label: string;
  placeholder: string;
  query: string;
  onQuery: (query: string) => void;
  error?: string;
  /** The keyboard's search key. */
  onSubmit: () => void;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  row: (item: Item) => ReactElement;
  /** Above the rows, and under them. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** A search bar over its results, to fill a tall sheet. */
export default function SearchList<Item>({
  query,
  onQuery,
  onSubmit,
  items,
  keyOf,
  row,
  header,
  footer,
  ...field
}: SearchListProps<Item>): ReactNode {
  const input = useRef<TextInput>(null);
  const list = useRef<FlatList<Item>>(null);
  useEffect(() => {
    // A sheet takes the focus as it opens, which undoes `autoFocus`.
    const timer = setTimeout(() => input.current?.focus(), 100);
    return () => clearTimeout(timer);
  }, []);
  return (
    <>
      <TextField
        {...field}
        ref={input}
        labelHidden
        icon="magnify"
        value={query}
        onChangeText={text => {
          onQuery(text);
          list.current?.scrollToOffset({ offset: 0, animated: false });
        }}
        onSubmitEditing={onSubmit}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
      />
      <FlatList
        ref={list}
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item }) => row(item)}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListFooterComponent={<View>{footer}</View>}
      />
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.m } });
