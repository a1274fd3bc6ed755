import { DragDropContext, Draggable, Droppable } from '@hello-pangea/dnd';
import { mdiDragVertical } from '@mdi/js';
import type { ReactNode } from 'react';

import { Icon } from '../../../shared/components';
import classes from './builder.module.css';

interface ListProps {
  onMove: (fromIndex: number, toIndex: number) => void;
  /** A `SortableItem` each. */
  children: ReactNode;
}

/** Reordered by dragging a handle, or with Space and the arrow keys on it. */
export function SortableList({ onMove, children }: ListProps) {
  return (
    <DragDropContext
      onDragEnd={({ source, destination }) => {
        if (destination) onMove(source.index, destination.index);
      }}
    >
      <Droppable droppableId="list">
        {({ innerRef, droppableProps, placeholder }) => (
          <div ref={innerRef} {...droppableProps}>
            {children}
            {placeholder}
          </div>
        )}
      </Droppable>
    </DragDropContext>
  );
}

interface ItemProps {
  id: string;
  index: number;
  /** Names the item for its handle: "question 3". */
  label: string;
  children: (handle: ReactNode) => ReactNode;
}

export function SortableItem({ id, index, label, children }: ItemProps) {
  return (
    <Draggable draggableId={id} index={index}>
      {({ innerRef, draggableProps, dragHandleProps }) => (
        <div ref={innerRef} {...draggableProps} className={classes.sortableItem}>
          {children(
            <div className={classes.handle} aria-label={`Reorder ${label}`} {...dragHandleProps}>
              <Icon path={mdiDragVertical} />
            </div>,
          )}
        </div>
      )}
    </Draggable>
  );
}
