/** A team's name as a Korean sentence uses it: with 팀 after it, unless it already ends in such a word. */
export const teamInKorean = (name: string): string =>
  /(팀|단|클럽|동호회)$/.test(name) ? name : `${name} 팀`;

const FIRST_SYLLABLE = 0xac00;
const FINALS_PER_VOWEL = 28;

/** The same with a particle, in the form that its last syllable takes: `한강 팀이`, `효돈동호회가`. */
export function teamWithParticle(name: string, afterConsonant: string, afterVowel: string): string {
  const team = teamInKorean(name);
  const endsInVowel = (team.charCodeAt(team.length - 1) - FIRST_SYLLABLE) % FINALS_PER_VOWEL === 0;
  return team + (endsInVowel ? afterVowel : afterConsonant);
}
