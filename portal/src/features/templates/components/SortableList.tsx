import { DragDropContext, Draggable, Droppable } from '@hello-pangea/dnd';
import { mdiDragVertical } from '@mdi/js';
import type { ReactNode } from 'react';

import { Icon } from '../../../shared/components';
import classes from './builder.module.css';

interface Props<Item> {
  items: Item[];
  /** Names an item for its handle: "question 3". */
  getLabel: (index: number) => string;
  onMove: (fromIndex: number, toIndex: number) => void;
  renderItem: (item: Item, index: number, handle: ReactNode) => ReactNode;
}

/** Reordered by dragging a handle, or with Space and the arrow keys on it. */
export function SortableList<Item extends { id: string }>(props: Props<Item>) {
  const { items, getLabel, onMove, renderItem } = props;
  return (
    <DragDropContext
      onDragEnd={({ source, destination }) => {
        if (destination) onMove(source.index, destination.index);
      }}
    >
      <Droppable droppableId="list">
        {(list) => (
          <div ref={list.innerRef} {...list.droppableProps}>
            {items.map((item, index) => (
              <Draggable key={item.id} draggableId={item.id} index={index}>
                {({ innerRef, draggableProps, dragHandleProps }) => (
                  <div ref={innerRef} {...draggableProps} className={classes.sortableItem}>
                    {renderItem(
                      item,
                      index,
                      <div
                        className={classes.handle}
                        aria-label={`Reorder ${getLabel(index)}`}
                        {...dragHandleProps}
                      >
                        <Icon path={mdiDragVertical} />
                      </div>,
                    )}
                  </div>
                )}
              </Draggable>
            ))}
            {list.placeholder}
          </div>
        )}
      </Droppable>
    </DragDropContext>
  );
}
