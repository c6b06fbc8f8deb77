.chartColumns {
  display: grid;
  gap: var(--mantine-spacing-md);
  break-inside: avoid;
  print-color-adjust: exact;

  @media (width >= 75em) {
    grid-template-columns: 7fr 4fr;
  }
}

.heatmap {
  width: 100%;
  border-spacing: 3px;
  table-layout: fixed;

  & th {
    padding: 0;
    color: var(--color-textSecondary);
    font-size: 11px;
    font-weight: 400;
    text-align: left;
    white-space: nowrap;
  }

  & td {
    position: relative;
    height: 24px;
    padding: 0;
    border-radius: 5px;
  }
}

@media print {
  .screenOnly {
    display: none;
  }
}
