import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { PreviewStep } from '../components/capture/PreviewStep';
import { SourceStep } from '../components/capture/SourceStep';
import { RecordFallbackScreen } from '../components/common/QueryFallback';
import { useServices } from '../contexts/ServicesContext';
import { BODY_AREAS, LABEL_MAX_LENGTH } from '../domain/bump';
import { WARNING_SIGNS } from '../domain/careWarning';
import { useLocalQuery } from '../hooks/useLocalQuery';
import { useBump } from '../hooks/useScans';
import { translate } from '../i18n';

/** The optional parameters `bumpId`, `label`, `bodyArea` and `warningSigns` fill in the form. */
export default function CaptureScreen() {
  const { capture } = useServices();
  const params = useLocalSearchParams();
  const query = useLocalQuery(['draft'], capture.getDraft);
  if (query.data === undefined) {
    return <RecordFallbackScreen title={translate('capture.title')} query={query} />;
  }
  return <CaptureSteps draft={query.data} params={params} />;
}

/** Holds the form above both steps, so that "Retake" keeps what was entered. */
function CaptureSteps({ draft, params }) {
  const [form, setForm] = useState({
    bumpId: draft?.bumpId ?? params.bumpId ?? null,
    label: String(params.label ?? '').slice(0, LABEL_MAX_LENGTH),
    bodyArea: BODY_AREAS.includes(params.bodyArea) ? params.bodyArea : BODY_AREAS[0],
    warningSigns: WARNING_SIGNS.filter((sign) => params.warningSigns?.includes(sign)),
  });
  const isBumpMissing = useBump(form.bumpId).data === null;
  const details = isBumpMissing ? { ...form, bumpId: null } : form;

  if (!draft) return <SourceStep bumpId={details.bumpId} />;
  return (
    <PreviewStep
      draft={draft}
      details={details}
      onChangeDetails={(changes) => setForm((current) => ({ ...current, ...changes }))}
    />
  );
}
