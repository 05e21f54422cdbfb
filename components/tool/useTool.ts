import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { showError } from '@/components/ui/showError';
import { TOOLS } from '@/constants/tools';
import { getErrorCode } from '@/domain/errors';
import type { PickedFile, Source } from '@/domain/files';
import { useToolRoute } from '@/hooks/useAppNavigation';
import { useJob, type Operation } from '@/hooks/useJob';
import { useJobDirectory } from '@/hooks/useJobDirectory';
import { useServices } from '@/hooks/useServices';
import { runOrCleanUp } from '@/operations/runOrCleanUp';

import { importFiles } from './importFiles';
import { pickFiles, type Picker, type PickRequest } from './pickFiles';
import { useLosslessReport } from './useLosslessReport';

export type ToolController<Result> = ReturnType<typeof useTool<Result>>;

interface ToolOptions {
  /** False for a tool that has a step before its source. Route files are imported either way. */
  picksOnOpen?: boolean;
  /** For a tool with a separate flow for several files. One file then replaces the source. */
  onSeveralFiles?(files: PickedFile[], picker?: Picker): void;
  /** For a tool that keeps its own inputs: receives what would have gone to `sources`. */
  onSources?(sources: Source[]): void;
  /** With `onSources`: how many files the tool holds, which count toward the job's limit. */
  heldFileCount?: number;
}

/** The state that every tool shares: its job directory, its sources, their import, and its job. */
export function useTool<Result>({
  picksOnOpen = true,
  onSeveralFiles,
  onSources,
  heldFileCount = 0,
}: ToolOptions = {}) {
  const services = useServices();
  const route = useToolRoute();
  const { toolId, kitSlot, limit, photoRule } = route;
  const { kinds, multiple } = TOOLS[toolId];
  const jobDirectory = useJobDirectory();
  const importJob = useJob<Source[]>(jobDirectory);
  const job = useJob<Result>(jobDirectory);
  const [sources, setSources] = useState<Source[]>([]);
  const [routeSources, setRouteSources] = useState<Source[]>([]);
  useLosslessReport(sources, routeSources);
  const lastOperation = useRef<Operation<Result>>(undefined);
  const isPicking = useRef(false);

  /** Resolves to the sources that opened, without changing `sources`. */
  async function importPicked(files: PickedFile[], existingCount = 0): Promise<Source[]> {
    return (
      (await importJob.run((context) => importFiles(files, { kinds, existingCount }, context))) ??
      []
    );
  }

  /** Runs a step before the job, such as a crop. Resolves to undefined after a cancel or an error. */
  function prepareSources(operation: Operation<Source[]>) {
    return importJob.run((context) =>
      operation(context).catch((error: unknown) => {
        if (!context.signal.aborted) void showError(getErrorCode(error), services.system);
        throw error;
      }),
    );
  }

  async function pick(request: Partial<PickRequest> = {}) {
    if (isPicking.current) return undefined;
    isPicking.current = true;
    const result = await pickFiles(
      { kinds, multiple, ...request },
      { toolId, kitSlot, limit, photoRule },
      services,
    );
    isPicking.current = false;
    return result;
  }

  /** Appends to the sources of a tool that takes several files, and replaces them otherwise. */
  async function acceptFiles(files: PickedFile[], picker?: Picker) {
    if (onSeveralFiles && files.length > 1) return onSeveralFiles(files, picker);
    const appends = multiple && !onSeveralFiles;
    const imported = await importPicked(files, appends ? sources.length + heldFileCount : 0);
    if (imported.length === 0) return;
    if (files === route.files) setRouteSources(imported);
    if (onSources) return onSources(imported);
    setSources((current) => (appends ? [...current, ...imported] : imported));
  }

  async function pickSources(request?: Partial<PickRequest>) {
    const result = await pick(request);
    if (result) await acceptFiles(result.files, result.picker);
  }

  const openInitialSources = useEffectEvent(() => {
    if (route.files) void acceptFiles(route.files);
    else if (picksOnOpen) void pickSources();
  });
  // eslint-disable-next-line react-hooks/set-state-in-effect -- starts I/O once, on mount
  useEffect(() => openInitialSources(), []);

  return {
    route,
    jobDirectory,
    sources,
    setSources,
    importJob,
    job,
    pick,
    importPicked,
    prepareSources,
    pickSources,
    run(operation: Operation<Result>) {
      lastOperation.current = (context) => runOrCleanUp(operation, context);
      return job.run(lastOperation.current);
    },
    retry() {
      if (lastOperation.current) void job.run(lastOperation.current);
    },
  };
}
