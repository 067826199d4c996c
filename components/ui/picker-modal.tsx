import { useState } from "react";
import { FlatList, Modal, Platform, StyleSheet, View } from "react-native";

import { normalizeSearchText } from "@/libs/format/text";
import { SPACING } from "@/libs/theme";

import { Divider } from "./divider";
import { EmptyState } from "./empty-state";
import { RadioRow } from "./list-row";
import { useContentPadding } from "./screen-body";
import { SearchField } from "./search-field";
import { Sheet } from "./sheet";

interface PickerOption<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
}

/** A fixed list, filtered by label and detail, or a function that returns the matches for `query`. */
export type PickerOptions<Value extends string> =
  readonly PickerOption<Value>[] | ((query: string) => readonly PickerOption<Value>[]);

const MAX_UNSEARCHABLE_COUNT = 10;

function findOptions<Value extends string>(options: PickerOptions<Value>, query: string) {
  if (typeof options === "function") return options(query);
  return options.filter(({ label, detail = "" }) =>
    normalizeSearchText(`${label} ${detail}`).includes(normalizeSearchText(query)),
  );
}

function OptionSeparator() {
  return <Divider isInset />;
}

interface PickerModalProps<Value extends string> {
  title: string;
  options: PickerOptions<Value>;
  selectedValue?: string;
  searchLabel?: string;
  onSelect: (value: Value) => void;
  /** Called on Cancel and after `onSelect`. */
  onClose: () => void;
}

/** Open while mounted. Long lists get a search field. */
export function PickerModal<Value extends string>({
  title,
  options,
  selectedValue,
  searchLabel = "Search",
  onSelect,
  onClose,
}: PickerModalProps<Value>) {
  const [query, setQuery] = useState("");
  const contentPadding = useContentPadding();
  const isSearchable = typeof options === "function" || options.length > MAX_UNSEARCHABLE_COUNT;

  function selectOption(value: Value) {
    onSelect(value);
    onClose();
  }

  return (
    <Modal
      aria-label={title}
      animationType="slide"
      presentationStyle="pageSheet"
      allowSwipeDismissal
      onRequestClose={onClose}
    >
      <Sheet title={title} closeLabel="Cancel" onClose={onClose} isScrollable={false}>
        {isSearchable && (
          <View style={styles.search}>
            <SearchField label={searchLabel} value={query} onChange={setQuery} autoFocus />
          </View>
        )}
        <FlatList
          data={findOptions(options, query.trim())}
          keyExtractor={(option) => option.value}
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
          // Android ignores the prop above, so its keyboard would cover the last options.
          keyboardDismissMode={Platform.select({ android: "on-drag" })}
          contentContainerStyle={[contentPadding, styles.list]}
          ItemSeparatorComponent={OptionSeparator}
          ListEmptyComponent={
            query.trim() ? (
              <EmptyState icon="search" title="No matches" message="Check the spelling." />
            ) : null
          }
          renderItem={({ item }) => (
            <RadioRow
              title={item.label}
              subtitle={item.detail}
              isSelected={item.value === selectedValue}
              onPress={() => selectOption(item.value)}
            />
          )}
        />
      </Sheet>
    </Modal>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  list: { paddingHorizontal: SPACING.xs },
});
