import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCategories } from '../../api/filters';
import { useApplyImport, usePreview, useRevisePreview } from '../../api/imports';
import { ChipChoice } from '../../components/Chips';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState, MissingData } from '../../components/States';
import { ApplyBar } from './ApplyBar';
import { ImportResult } from './ImportResult';
import { MatchPicker } from './MatchPicker';
import { PreviewRow } from './PreviewRow';
import { ReadingCard } from './ReadingCard';

const hasAction = action => row => row.action === action;

const FILTERS = {
  all: { label: 'common.all', keeps: () => true },
  error: { label: 'spreadsheets.actions.error', keeps: hasAction('error') },
  create: { label: 'spreadsheets.actions.create', keeps: hasAction('create') },
  update: { label: 'spreadsheets.actions.update', keeps: hasAction('update') },
  unchanged: { label: 'spreadsheets.actions.unchanged', keeps: hasAction('unchanged') },
  noted: {
    label: 'spreadsheets.preview.withNotes',
    keeps: row => row.message && row.action !== 'error',
  },
};

// What needs the user comes first, and the file's order holds within each kind.
const URGENCY = { error: 0, update: 1, create: 1, unchanged: 2 };

function groupRows(rows) {
  const ordered = rows
    .map(row => ({ ...row, id: String(row.line) }))
    .sort((a, b) => URGENCY[a.action] - URGENCY[b.action] || a.line - b.line);
  return Object.fromEntries(
    Object.entries(FILTERS).map(([name, { keeps }]) => [name, ordered.filter(keeps)]),
  );
}

function Preview({ preview, apply }) {
  const { t } = useTranslation();
  const revise = useRevisePreview(preview.id);
  const [chosenFilter, setFilter] = useState('all');
  const [picking, setPicking] = useState(null);
  const groups = useMemo(() => groupRows(preview.rows), [preview.rows]);
  const filter = groups[chosenFilter].length > 0 ? chosenFilter : 'all';
  const categories = useCategories().data?.byId;
  const rowProps = useMemo(
    () => ({ kind: preview.kind, categories, onPick: setPicking }),
    [preview.kind, categories],
  );

  const header = (
    <>
      <ReadingCard preview={preview} revise={revise} />
      {preview.notices.map(text => (
        <Notice key={text} tone="amber" text={text} />
      ))}
      {preview.rows.length > 0 && (
        <ChipChoice
          wrap
          label={t('spreadsheets.preview.show')}
          options={Object.entries(FILTERS)
            .map(([value, { label }]) => ({ value, label: t(label), count: groups[value].length }))
            .filter(({ count }) => count > 0)}
          value={filter}
          onChange={setFilter}
        />
      )}
    </>
  );
  return (
    <Screen
      list
      refresh={false}
      title={t('spreadsheets.preview.title')}
      subtitle={preview.fileName}
      footer={<ApplyBar {...{ preview, apply, revise }} />}
    >
      <PagedList
        query={{ data: preview, items: groups[filter] }}
        header={header}
        row={PreviewRow}
        rowProps={rowProps}
        empty={{
          title: t('spreadsheets.preview.noRows'),
          text: t('spreadsheets.preview.noRowsText'),
        }}
      />
      {picking && <MatchPicker row={picking} revise={revise} onClose={() => setPicking(null)} />}
    </Screen>
  );
}

export function ImportPreviewScreen({ route, navigation }) {
  const { t } = useTranslation();
  const query = usePreview(route.params.id);
  const apply = useApplyImport(route.params.id);
  if (apply.isSuccess) return <ImportResult preview={query.data} outcome={apply.data} />;
  if (query.data) return <Preview preview={query.data} apply={apply} />;
  const isOver = query.error && !query.error.isRetryable;
  return (
    <Screen title={t('spreadsheets.preview.title')}>
      {isOver ? (
        <EmptyState
          icon="file-table-outline"
          title={t('spreadsheets.preview.over')}
          text={
            query.error.status === 404 ? t('spreadsheets.preview.expired') : query.error.message
          }
          action={{
            label: t('spreadsheets.result.another'),
            onPress: () => navigation.popTo('Spreadsheets'),
          }}
        />
      ) : (
        <MissingData query={query} />
      )}
    </Screen>
  );
}
