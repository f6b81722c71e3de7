import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { SORT_ORDERS, type SortOrder } from '../../core/settings';
import { IconButton } from '../../ui/IconButton';
import { ChoiceRow } from '../../ui/OptionRow';
import { Sheet } from '../../ui/Sheet';
import { strings } from '../../ui/strings';
import { useApp } from '../appContext';
import type { Segment } from '../shell/routes';

const ORDERS: Partial<Record<Segment, readonly SortOrder[]>> = {
  songs: SORT_ORDERS,
  albums: SORT_ORDERS,
  artists: ['title', 'added', 'plays'],
  favorites: SORT_ORDERS,
};

export function SortButton({ list }: { list: Segment }) {
  const { settings, notices } = useApp();
  const chosen = useStore(settings.store, ({ sortOrders }) => sortOrders[list] ?? 'title');
  const [open, setOpen] = useState(false);
  const orders = ORDERS[list];
  if (!orders) return null;

  const { sortBy, sortByName, sortOrders } = strings.browse;
  const nameOf = (order: SortOrder) =>
    list === 'artists' && order === 'title' ? sortByName : sortOrders[order];
  const choose = (order: SortOrder) => {
    setOpen(false);
    notices.watch(
      settings.update({ sortOrders: { ...settings.values.sortOrders, [list]: order } }),
    );
  };

  return (
    <>
      <IconButton
        icon={ArrowDownUp}
        kind={chosen === 'title' ? 'plain' : 'on'}
        label={`${sortBy}: ${nameOf(chosen)}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={sortBy} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={sortBy}>
            {orders.map((order) => (
              <ChoiceRow
                key={order}
                title={nameOf(order)}
                chosen={order === chosen}
                onPress={() => choose(order)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
