import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { Keyboard, RefreshControl, StyleSheet, View } from 'react-native';
import { GUTTER } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Button } from './Button';
import { QueryView } from './QueryView';
import { Spinner } from './Spinner';

const FLOATING_BUTTON_CLEARANCE = 88;

const getItemId = (item) => item.id;

const Separator = () => <View style={styles.separator} />;

function renderPagingState(query) {
    if (query.isFetchingNextPage) {
        return <Spinner />;
    }
    if (query.isFetchNextPageError) {
        return <Button label="Load more" variant="plain" onPress={() => query.fetchNextPage()} />;
    }
    return null;
}

/**
 * A virtualised list for a useApiList `query`, with paging, pull to refresh and every loading state.
 * `items` overrides the query's own, `empty` is an EmptyState element, and other props go to FlashList.
 */
export const QueryList = ({ query, items, renderItem, empty, header, hasFloatingButton = false, ...props }) => {
    const { colors } = useTheme();
    const [isRefreshing, setIsRefreshing] = useState(false);
    const paddingBottom = hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : GUTTER;

    const refreshList = async () => {
        setIsRefreshing(true);
        await query.refetch();
        setIsRefreshing(false);
    };

    const loadNextPage = () => {
        if (query.hasNextPage && !query.isFetchingNextPage) {
            query.fetchNextPage();
        }
    };

    return (
        <QueryView query={query}>
            {(data) => (
                <FlashList
                    data={items ?? data.items}
                    keyExtractor={getItemId}
                    renderItem={({ item, index }) => renderItem(item, index)}
                    ItemSeparatorComponent={Separator}
                    ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
                    ListEmptyComponent={empty}
                    ListFooterComponent={renderPagingState(query)}
                    onEndReached={loadNextPage}
                    // FlashList's default would leave rows added at the top out of view.
                    maintainVisibleContentPosition={{ disabled: true }}
                    keyboardShouldPersistTaps="handled"
                    // After a search, the keyboard would cover the last rows.
                    onScrollBeginDrag={Keyboard.dismiss}
                    contentContainerStyle={{ padding: GUTTER, paddingBottom }}
                    refreshControl={
                        <RefreshControl
                            refreshing={isRefreshing}
                            onRefresh={refreshList}
                            tintColor={colors.brand}
                            colors={[colors.brand]}
                        />
                    }
                    {...props}
                />
            )}
        </QueryView>
    );
};

const styles = StyleSheet.create({
    header: { gap: 12, paddingBottom: 12 },
    separator: { height: 12 },
});
