import { createStore, type StoreApi } from 'zustand/vanilla';
import { copyWork } from '@/domain/editor/copying';
import { record, redo, startHistory, undo, type History } from '@/domain/editor/history';
import { TOOLS } from '@/domain/editor/tools';
import { Refusal, workpieceOf, type Work, type Workpiece } from '@/domain/editor/workpiece';
import { DYES } from '@/domain/puppet/dyes';
import { TWIN_KINDS } from '@/domain/puppet/skeleton';
import { remember } from '@/domain/remember';
import type { Kit, Stroke, ToolId } from '@/types/editor';
import type { MakingStep, PartKind, Puppet, PuppetPart } from '@/types/puppet';

export interface EditorState {
  parts: PuppetPart[];
  /** That of the part on the workbench. Each other part's is kept until it comes back. */
  history: History<Workpiece>;
  kit: Kit;
  /** Why the last thing that was tried was not done. */
  refusal: string | null;
  choosePart: (kind: PartKind) => void;
  changeKit: (changes: Partial<Kit>) => void;
  /** One undo step, saved at once. By default it is done on the part on the workbench. */
  doWork: (work: Work, kind?: PartKind) => void;
  applyStroke: (stroke: Stroke) => void;
  /** Repeats this arm part's work on its twin, and puts the twin on the workbench. */
  copyToTwin: () => void;
  undo: () => void;
  redo: () => void;
}

export type EditorStore = StoreApi<EditorState>;

function firstTool(step: MakingStep, { pattern }: Workpiece): ToolId {
  if (step === 'carving') return pattern ? 'trace' : 'knife';
  return step === 'pattern' ? 'outline' : 'fill';
}

/** The work on one puppet at one step. */
export function createEditorStore(
  puppet: Puppet,
  step: MakingStep,
  savePart: (part: PuppetPart) => void,
): EditorStore {
  const histories = new Map<PartKind, History<Workpiece>>();
  const historyOf = (kind: PartKind): History<Workpiece> =>
    remember(histories, kind, () => startHistory(workpieceOf(puppet, kind)));

  return createStore<EditorState>((set, get) => {
    const shownKind = (): PartKind => get().history.present.part.kind;

    function commit(history: History<Workpiece>): void {
      const { part } = history.present;
      histories.set(part.kind, history);
      savePart(part);
      const parts = get().parts.map((old) => (old.kind === part.kind ? part : old));
      set({ parts, history: historyOf(shownKind()), refusal: null });
    }

    return {
      parts: puppet.parts,
      history: historyOf('head'),
      kit: {
        tool: firstTool(step, historyOf('head').present),
        size: 'medium',
        stamp: 'plumBlossom',
        lattice: 'snowflake',
        dye: DYES.red,
      },
      refusal: null,

      choosePart: (kind) => set({ history: historyOf(kind), refusal: null }),
      changeKit: (changes) => set({ kit: { ...get().kit, ...changes }, refusal: null }),

      doWork(work, kind = shownKind()) {
        const history = historyOf(kind);
        try {
          const worked = work(history.present);
          if (worked !== history.present) commit(record(history, worked));
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
          set({ refusal: error.message });
        }
      },

      applyStroke(stroke) {
        const { kit, doWork } = get();
        doWork((piece) => TOOLS[kit.tool].apply(piece, stroke, kit));
      },

      copyToTwin() {
        const { part } = get().history.present;
        get().choosePart(TWIN_KINDS[part.kind] ?? part.kind);
        get().doWork((twin) => copyWork(step, part, twin));
      },

      undo: () => commit(undo(get().history)),
      redo: () => commit(redo(get().history)),
    };
  });
}
