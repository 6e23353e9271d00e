import { applyChanges } from '../changes.ts';
import type { Artist } from '../entities.ts';
import type { Reducer } from './reducer.ts';

export const reduceArtist: Reducer<Artist> = (artist, mutation, author) => {
  switch (mutation.name) {
    case 'createArtist':
      return (
        artist ?? {
          ...mutation.fields,
          id: mutation.artistId,
          ownerId: author.userId,
          createdAt: mutation.createdAt,
          deletedAt: null,
        }
      );
    case 'updateArtist':
      return artist && applyChanges(artist, mutation.changes);
    case 'deleteArtist':
      return artist && { ...artist, deletedAt: artist.deletedAt ?? mutation.createdAt };
    default:
      return artist;
  }
};
