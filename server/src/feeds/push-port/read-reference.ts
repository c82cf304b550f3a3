import { childrenOf, type Element } from './element.ts';

export interface ViaRule {
  /** TIPLOCs that the train must go on to call at, in this order. */
  readonly calls: readonly string[];
  readonly text: string;
}

/** Darwin's reference file, as lists of pairs so that it can be stored as JSON. */
export interface ReferenceData {
  readonly locations: [tiploc: string, { crs?: string; name?: string }][];
  readonly operators: [code: string, name: string][];
  readonly delayReasons: [code: string, text: string][];
  readonly cancelReasons: [code: string, text: string][];
  /** The highest ranking first. */
  readonly vias: (ViaRule & { readonly crs: string; readonly destination: string })[];
}

export const emptyReference = (): ReferenceData => ({
  locations: [],
  operators: [],
  delayReasons: [],
  cancelReasons: [],
  vias: [],
});

const readReasons = (list: Element) =>
  childrenOf(list, 'Reason').flatMap<[string, string]>(({ attributes: { code, reasontext } }) =>
    code && reasontext ? [[code, reasontext]] : [],
  );

export async function readReference(elements: AsyncIterable<Element>): Promise<ReferenceData> {
  const data = emptyReference();
  for await (const element of elements) {
    const { tpl, crs, locname, toc, tocname, at, dest, loc1, loc2, viatext } = element.attributes;
    if (element.name === 'LocationRef' && tpl) {
      data.locations.push([tpl, { crs, name: locname === tpl ? undefined : locname }]);
    } else if (element.name === 'TocRef' && toc && tocname) {
      data.operators.push([toc, tocname]);
    } else if (element.name === 'LateRunningReasons') {
      data.delayReasons.push(...readReasons(element));
    } else if (element.name === 'CancellationReasons') {
      data.cancelReasons.push(...readReasons(element));
    } else if (element.name === 'Via' && at && dest && loc1 && viatext) {
      data.vias.push({ crs: at, destination: dest, calls: loc2 ? [loc1, loc2] : [loc1], text: viatext });
    }
  }
  return data;
}
