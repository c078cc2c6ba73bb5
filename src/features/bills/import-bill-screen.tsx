import { useState } from 'react';

import { findProjectService, listProjectServices } from '@/db/repositories/project-services';
import { useQuery } from '@/db/use-query';
import type { Bill } from '@/domain/cost-import/bill';
import type { ProjectService } from '@/domain/records/project-service';
import { MAX_BILL_MEGABYTES } from '@/operations/bills/read-bill';
import { Button, EmptyState, QueryScreen, Sheet } from '@/ui';

import { BillPreview } from './bill-preview';
import type { ImportBillParams } from './bill-routes';
import { BillSources } from './bill-sources';
import { ReadProgress } from './read-progress';
import { useBillReader } from './use-bill-reader';

const TITLE = 'Import a bill';
const BYTES_PER_MEGABYTE = 1024 * 1024;

export function ImportBillScreen({ projectServiceId, projectId }: ImportBillParams) {
  return projectServiceId === undefined ? (
    <ImportSteps projectId={projectId} />
  ) : (
    <ServiceImportSteps projectServiceId={projectServiceId} />
  );
}

function ServiceImportSteps({ projectServiceId }: { projectServiceId: string }) {
  const query = useQuery(findProjectService, projectServiceId);
  return (
    <QueryScreen query={query} recordName="service" isSheet>
      {() => <ImportSteps projectServiceId={projectServiceId} />}
    </QueryScreen>
  );
}

function ImportSteps(params: ImportBillParams) {
  const { state, isPicking, pickFile, rereadFile, resetReader } = useBillReader();
  const [projectServiceId, setProjectServiceId] = useState(params.projectServiceId ?? null);
  const servicesQuery = useQuery(listProjectServices, { projectId: params.projectId });
  const services = servicesQuery.status === 'success' ? servicesQuery.data : [];
  const pickLabel = state.status === 'idle' ? 'Choose a CSV file' : 'Choose another file';
  const pickButton = <Button label={pickLabel} isBusy={isPicking} onPress={pickFile} />;

  switch (state.status) {
    case 'idle':
      return (
        <Sheet title={TITLE} footer={pickButton}>
          <BillSources />
        </Sheet>
      );
    case 'reading':
      return (
        <Sheet
          title={TITLE}
          footer={<Button label="Cancel" variant="card" onPress={resetReader} />}
        >
          <ReadProgress fileName={state.fileName} percent={state.percent} />
        </Sheet>
      );
    case 'too-large':
      return (
        <Sheet title={TITLE} footer={pickButton}>
          <EmptyState
            icon="document"
            title="This file is too large"
            message={`“${state.fileName}” is ${Math.ceil(state.byteCount / BYTES_PER_MEGABYTE)} MB, and the limit is ${MAX_BILL_MEGABYTES} MB. Download fewer months, or a report with less detail.`}
          />
        </Sheet>
      );
    case 'failed':
      return (
        <Sheet title={TITLE} footer={pickButton}>
          <EmptyState icon="warning" title="Couldn’t read this bill" message={state.reason} />
        </Sheet>
      );
    case 'read':
      return (
        <BillPreview
          bill={state.bill}
          fileName={state.file.name}
          projectId={params.projectId}
          projectServiceId={projectServiceId ?? findProviderServiceId(services, state.bill)}
          onChangeService={setProjectServiceId}
          onChangeCurrency={(currency) => rereadFile(state.file, currency)}
          onStartOver={resetReader}
        />
      );
  }
}

/** Returns null unless exactly one of `services` is the bill's provider. */
function findProviderServiceId(services: readonly ProjectService[], { formatId }: Bill) {
  const [match, otherMatch] = services.filter(
    ({ catalogServiceId }) => catalogServiceId === formatId,
  );
  return match && !otherMatch ? match.id : null;
}
