import Fuse from "fuse.js";
import type { Asset, Member } from "@/libs/api/types";
import { memoizeByReference } from "@/libs/memoize";
import { normalizeSearchText } from "@/libs/text";

const MIN_CORRECTABLE_LENGTH = 3;
const MAX_CORRECTABLE_LENGTH = 32;
const MAX_QUERY_WORD_COUNT = 8;

const getSearchText = memoizeByReference(({ name, category, tagCode, serial, jobNumber }: Asset) =>
  normalizeSearchText(`${name} ${category} ${tagCode} ${serial ?? ""} ${jobNumber ?? ""}`),
);

/** Matches words by substring. Fuse only corrects a word that matches nothing: over whole assets it takes seconds. */
export class AssetSearch {
  private readonly entries: { asset: Asset; text: string }[];
  private vocabulary: string[] | undefined;

  constructor(
    private readonly assets: Asset[],
    private readonly members: Member[],
  ) {
    const namesByMemberId = new Map(
      members.map(({ id, displayName }) => [id, normalizeSearchText(displayName)]),
    );
    this.entries = assets.map((asset) => {
      const text = getSearchText(asset);
      return {
        asset,
        text: asset.holderId ? `${text} ${namesByMemberId.get(asset.holderId) ?? ""}` : text,
      };
    });
  }

  /** Returns the assets that match every word of `query`, in their original order. */
  findAssets(query: string): Asset[] {
    const words = normalizeSearchText(query)
      .split(/\s+/)
      .filter(Boolean)
      .slice(0, MAX_QUERY_WORD_COUNT);
    let matches = this.entries;
    for (const word of words) {
      if (this.entries.some(({ text }) => text.includes(word))) {
        matches = matches.filter(({ text }) => text.includes(word));
      } else {
        const corrections = this.listCorrections(word);
        matches = matches.filter(({ text }) =>
          corrections.some((correction) => text.includes(correction)),
        );
      }
    }
    return matches.map(({ asset }) => asset);
  }

  private listCorrections(word: string): string[] {
    // A tag or serial with one digit changed is another asset, not a typo.
    if (
      word.length < MIN_CORRECTABLE_LENGTH ||
      word.length > MAX_CORRECTABLE_LENGTH ||
      /\d/.test(word)
    )
      return [];
    this.vocabulary ??= this.listDistinctWords();
    // One typo leaves one of the first two letters at the start, so Fuse can skip most words.
    const prefix = word.slice(0, 2);
    const candidates = this.vocabulary.filter(
      (candidate) => prefix.includes(candidate.charAt(0)) || prefix.includes(candidate.charAt(1)),
    );
    const results = new Fuse(candidates, { threshold: 0.4, includeScore: true }).search(word, {
      limit: 5,
    });
    return results.filter(({ score }) => score === results[0]?.score).map(({ item }) => item);
  }

  private listDistinctWords(): string[] {
    const phrases = new Set(this.members.map(({ displayName }) => displayName));
    for (const { name, category } of this.assets) phrases.add(name).add(category);
    return [...new Set(normalizeSearchText([...phrases].join(" ")).match(/[^\s\d,.#()/-]{3,}/g))];
  }
}
