import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useLayoutEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { newId } from "@/api/ids";
import { Button, FloatingAddButton } from "@/components/ui/buttons";
import { EmptyState } from "@/components/ui/empty_state";
import { GroupTitle } from "@/components/ui/group";
import { List } from "@/components/ui/list";
import { LargeTitle, Screen } from "@/components/ui/screen";
import { Row } from "@/components/ui/stacks";
import { Text } from "@/components/ui/text";
import type { Note } from "@/core/notebook/records";
import type { ListEntry, Period } from "@/core/notes/note_periods";
import { ALL_CATEGORIES } from "@/core/search/note_finder";
import { noonOf } from "@/core/time";
import { useCategoryName } from "@/hooks/labels/use_labels";
import { useAppNavigation } from "@/hooks/navigation/use_app_navigation";
import { useNoteList } from "@/hooks/notes/use_note_list";
import { useIsCramped } from "@/hooks/use_is_cramped";
import { formatDate } from "@/i18n/formats";

import { FilterChips } from "./filter_chips";
import { NoteRow } from "./note_row";
import { SearchField } from "./search_field";

function isNote(entry: ListEntry | undefined): entry is Note {
  return entry !== undefined && "id" in entry;
}

function PeriodTitle({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const isNamed = period === "pinned" || period === "today" || period === "week";
  return (
    <GroupTitle>
      {isNamed
        ? t(`notes.${period}`)
        : formatDate(noonOf(`${period}-01`), "month", t("languageCode"))}
    </GroupTitle>
  );
}

export function NoteList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { entries, isWhole, words, filter, hasUncategorized, elsewhere, search, choose, showMore } =
    useNoteList();
  const language = t("languageCode");
  const isCramped = useIsCramped();
  const list = useRef<FlashListRef<ListEntry>>(null);
  useLayoutEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [words, filter],
  );

  const categoryId = filter === ALL_CATEGORIES ? null : filter;
  const isSearching = words.length > 0;
  const category = useCategoryName(categoryId);
  const emptyMessage =
    filter === ALL_CATEGORIES ? t("notes.empty") : t("notes.emptyCategory", { category });
  const open = (id: string): void => navigation.navigate("NoteDetail", { id, words });
  const add = (): void =>
    navigation.navigate("NoteEditor", {
      id: newId(),
      categoryId,
    });

  return (
    <Screen inTabs>
      <LargeTitle>{t("tabs.Notes")}</LargeTitle>
      <SearchField onSearch={search} />
      <FilterChips filter={filter} hasUncategorized={hasUncategorized} onChoose={choose} />
      <List
        ref={list}
        data={entries}
        keyboardDismissMode="on-drag"
        getItemType={(entry) => (isNote(entry) ? (entry.preview ? "link" : "note") : "period")}
        keyExtractor={(entry) => (isNote(entry) ? entry.id : entry.period)}
        onEndReached={showMore}
        onEndReachedThreshold={2}
        renderItem={({ item, index }) =>
          isNote(item) ? (
            <NoteRow
              note={item}
              words={words}
              isCramped={isCramped}
              t={t}
              language={language}
              onOpen={open}
              isFirst={!isNote(entries[index - 1])}
              isLast={!isNote(entries[index + 1])}
            />
          ) : (
            <PeriodTitle period={item.period} />
          )
        }
        ListHeaderComponent={
          <Row
            minHeight={isSearching ? 8 : 0}
            paddingLeft={4}
            flexWrap="wrap"
            justifyContent="space-between"
          >
            {elsewhere > 0 && (
              <>
                <Text variant="callout" color="muted">
                  {t("notes.elsewhere", { count: elsewhere })}
                </Text>
                <Button
                  look="plain"
                  label={t("notes.showAll")}
                  onPress={() => choose(ALL_CATEGORIES)}
                />
              </>
            )}
          </Row>
        }
        ListEmptyComponent={
          isWhole ? (
            <EmptyState
              icon={isSearching ? "search" : "notebook"}
              message={isSearching ? t("notes.noMatches") : emptyMessage}
            />
          ) : null
        }
      />
      <FloatingAddButton label={t("notes.add")} testID="note-add" onPress={add} />
    </Screen>
  );
}
