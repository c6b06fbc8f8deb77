import {
  addRoadClosureEndpoint,
  previewRoadClosureEndpoint,
  type RoadClosurePreview,
} from '@campus-ride/domain/console/campus-calendar';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { useApiQuery } from '../../api/use-api-query';
import { useCampus } from '../../session/session-context';
import { useClosureForm, type ClosureForm } from './closure-form';

export interface RoadClosureDraft {
  form: ClosureForm;
  /** The ends of the stretch that have been picked so far. */
  points: Coordinates[];
  /** Enabled once both ends are picked and the period is valid. */
  previewQuery: UseQueryResult<RoadClosurePreview>;
  /** A third point starts a new stretch. */
  pickPoint: (point: Coordinates) => void;
  saveClosure: (request: { id: string; reason: string }) => Promise<void>;
  resetDraft: () => void;
}

export function useRoadClosureDraft(): RoadClosureDraft {
  const params = { campusId: useCampus().id };
  const { form, period, isPeriodValid } = useClosureForm();
  const addClosure = useApiMutation(addRoadClosureEndpoint);
  const [points, setPoints] = useState<[] | [Coordinates] | [Coordinates, Coordinates]>([]);
  const body = points.length === 2 ? { ...period, ends: points } : null;
  const previewQuery = useApiQuery(previewRoadClosureEndpoint, body && isPeriodValid ? { params, body } : null);

  function resetDraft(): void {
    setPoints([]);
    form.reset();
  }

  async function saveClosure(request: { id: string; reason: string }): Promise<void> {
    if (!body) throw new Error(`a road closure needs 2 points, received ${points.length}`);
    await addClosure.mutateAsync({ params, body: { ...request, ...body, message: form.values.message } });
    resetDraft();
  }

  const pickPoint = (point: Coordinates): void => setPoints(points.length === 1 ? [points[0], point] : [point]);
  return { form, points, previewQuery, pickPoint, saveClosure, resetDraft };
}
