import type { SceneName } from '../standIns/deviceState';

export function getSceneUrl(name: SceneName): string {
  return new URL(`../scenes/${name}.jpg`, import.meta.url).href;
}
