import type { Recipe } from './recipes';

/** Each renderer is imported when first needed, so that a process holds only the engines that it uses. */
export default async function render(recipe: Recipe): Promise<Uint8Array> {
  switch (recipe.kind) {
    case 'video':
      return (await import('../film/video')).renderVideo(recipe.entry, recipe.angle);
    case 'picture': {
      const { drawIllustration, renderCover, renderPoster } = await import('../film/pictures');
      if ('illustration' in recipe) return drawIllustration(recipe.illustration);
      return recipe.coverStyle ? renderCover(recipe.entry, recipe.coverStyle) : renderPoster(recipe.entry);
    }
    case 'voice':
      return (await import('../voice/track')).renderVoice(recipe.script);
    case 'piano':
      return (await import('../piano/track')).renderPiano(recipe.accompaniment);
  }
}
