.table {
  composes: table from '../../../shared/components/table/table.module.css';
}

.table .conveyor > * {
  height: 44px;
  border-top: 1px solid var(--color-divider);
  background: var(--color-canvas);
  color: var(--color-text);
  font-weight: 700;
  white-space: normal;
}

.table [data-numeric] + * {
  padding-left: 20px;
}

.comment {
  max-width: 40ch;
  margin-top: 2px;
  overflow-wrap: anywhere;
}

/* Wide enough that a usual part number stays on one line. */
.part > * {
  min-width: 16ch;
}

.tickBox,
.conveyorCode,
.printHeader {
  display: none;
}

@media print {
  .printHeader {
    display: grid;
    grid-template-columns: 1fr 1fr 1fr;
    gap: 20px 24px;
    font-size: 10pt;
  }

  .printHeader > p {
    grid-column: 1 / -1;
    margin: 0;
  }

  .printHeader > span {
    border-bottom: 1px solid var(--color-text);
  }

  /* A conveyor's heading may be on an earlier sheet. */
  .conveyorCode {
    display: inline;
  }

  .station > * {
    min-width: 13ch;
  }

  .tickBox {
    display: block;
    width: 5mm;
    height: 5mm;
    border: 1.5px solid var(--color-text);
    line-height: 1;
    text-align: center;
  }

  .table.table {
    font-size: 9.5pt;
  }

  .table.table :is(th, td) {
    height: auto;
    padding: 5px 8px;
    border-bottom: 1px solid var(--color-controlBorder);
  }

  .table.table tr {
    background: none;
    break-inside: avoid;
  }

  .conveyor {
    break-after: avoid;
  }

  .totals {
    break-inside: avoid;
  }
}
