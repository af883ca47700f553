import { difference } from 'es-toolkit';

/** A shot's index or a folder's id. */
export type RecordKey = number | string;

export interface Placement {
  recordKey: RecordKey;
  parentId: string | null;
}

interface Choice extends Placement {
  phoneName: string;
}

function includesPlacement(placements: Placement[], { recordKey, parentId }: Placement): boolean {
  return placements.some((other) => other.recordKey === recordKey && other.parentId === parentId);
}

/**
 * Compares where the server puts each record with where the users had put it when the request left
 * their phone. Any folder can have a link, so a wrong placement counts even if no phone pulls it.
 */
export class PlacementLog {
  /** The app's own placements, such as a recovery, and leaks. */
  readonly unchosenPlacements: Placement[] = [];
  private choices: Choice[] = [];
  private readonly sentChoices: Choice[] = [];

  addChoice(phoneName: string, placement: Placement): void {
    this.choices.push({ ...placement, phoneName });
  }

  /** The phone's choices that a later move or a delete has corrected. */
  findCorrectedChoices(phoneName: string, currentPlacements: Placement[]): Choice[] {
    return this.choices.filter(
      (choice) => choice.phoneName === phoneName && !includesPlacement(currentPlacements, choice),
    );
  }

  removeChoices(choices: Choice[]): void {
    this.choices = difference(this.choices, choices);
  }

  recordRequest(phoneName: string, recordKey: RecordKey): void {
    this.sentChoices.push(
      ...this.choices.filter(
        (choice) => choice.phoneName === phoneName && choice.recordKey === recordKey,
      ),
    );
  }

  recordReply(placement: Placement): void {
    if (!includesPlacement(this.sentChoices, placement)) {
      this.unchosenPlacements.push(placement);
    }
  }
}
