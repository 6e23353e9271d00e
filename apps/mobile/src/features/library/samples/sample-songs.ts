import type { Language, SongFields } from '@setlist/protocol';

type SampleSong = Pick<
  SongFields,
  'title' | 'originalKey' | 'bpm' | 'timeSignature' | 'durationSeconds' | 'body'
>;

/** Written for this app. */
export const SAMPLE_SONGS: Record<Language, SampleSong[]> = {
  en: [
    {
      title: 'Porch Light',
      originalKey: 'G',
      bpm: 96,
      timeSignature: '4/4',
      durationSeconds: 150,
      body: `[Verse 1]
The [G]last bus left at [D]ten to nine
I [Em]walked the rest a[C]long the line
With [G]gravel ringing [D]in my shoes
And [C]half a bag of [G]day-old news

[Chorus]
So [C]leave the porch light [G]on for me
I'm [Em]one hill past the [D]willow tree
Put [C]on the kettle, [G]find my [Em]chair
By the [C]second [D]chorus I'll be [G]there

[Verse 2]
The [G]neighbor's dog still [D]knows my name
The [Em]crooked gate still [C]leans the same
I [G]practiced what I [D]meant to say
And [C]dropped it somewhere [G]on the way`,
    },
    {
      title: 'Paper Boats',
      originalKey: 'Am',
      bpm: 72,
      timeSignature: '3/4',
      durationSeconds: 180,
      body: `[Verse 1]
We [Am]folded the bills and the [F]letters
And [C]carried them down to the [G]stream
The [Am]small ones sailed off rather [F]better
The [Dm]big ones came [E7]loose at the [Am]seam

[Chorus]
[F]Go, little [C]paper boats, [G]go with the [Am]tide
[F]Tell them we're [C]fine on this [E7]side

[Verse 2]
By [Am]evening our pockets were [F]lighter
Our [C]sleeves were as wet as the [G]stones
The [Am]windows in town looked much [F]brighter
We [Dm]hummed all the [E7]way to our [Am]homes`,
    },
    {
      title: 'Load the Van',
      originalKey: 'D',
      bpm: 124,
      timeSignature: '4/4',
      durationSeconds: 140,
      body: `[Verse 1]
The [D]drummer's late, the map is torn
We've [G]one good cable [D]and a horn
There's [Bm]forty miles of [G]rain to go
And [A]seven people at the show

[Chorus]
[G]Load the van and [D]count to four
[A]Play it like there's [Bm]hundreds more
[G]When they stack the [D]chairs at [Bm]ten
We'll [G]load the [A]van a[D]gain

[Verse 2]
They [D]paid in soup and lemon pie
The [G]cook sang harmo[D]ny, and high
We [Bm]wrote her number [G]on the snare
Next [A]Friday she will meet us there`,
    },
  ],
  pt: [
    {
      title: 'Luz da Varanda',
      originalKey: 'G',
      bpm: 96,
      timeSignature: '4/4',
      durationSeconds: 150,
      body: `[Verso 1]
Per[G]di o ônibus das [D]dez
Fiz [Em]o caminho com meus [C]pés
Tra[G]zendo poeira no cha[D]péu
E um [C]resto de tarde no [G]céu

[Refrão]
Deixa a [C]luz da varanda a[G]cesa
Põe mais [Em]uma caneca na [D]mesa
Falta [C]só a ladeira e o por[G]tão
Eu [C]chego no [D]fim do re[G]frão

[Verso 2]
O [G]cão do vizinho me [D]viu
A [Em]velha porteira se a[C]briu
Trei[G]nei o que eu ia di[D]zer
E [C]fui esquecer ao te [G]ver`,
    },
    {
      title: 'Barco de Jornal',
      originalKey: 'Am',
      bpm: 72,
      timeSignature: '3/4',
      durationSeconds: 180,
      body: `[Verso 1]
Do[Am]brei a notícia ru[F]im
Sol[C]tei na enxurrada da [G]rua
Pas[Am]sou pelo pé de ale[F]crim
Su[Dm]miu numa [E7]poça de [Am]lua

[Refrão]
[F]Vai, meu bar[C]quinho, vai [G]sem capi[Am]tão
[F]Leva esse [C]peso da [E7]mão

[Verso 2]
Vol[Am]tei com a manga mo[F]lhada
E o [C]bolso mais leve que o [G]ar
Sen[Am]tei no degrau da cal[F]çada
Dei[Dm]xei a ga[E7]roa can[Am]tar`,
    },
    {
      title: 'Carrega a Kombi',
      originalKey: 'D',
      bpm: 124,
      timeSignature: '2/4',
      durationSeconds: 140,
      body: `[Verso 1]
O [D]baterista se atrasou
O [G]único cabo en[D]rolou
Tem [Bm]chuva na serra in[G]teira
E [A]sete pessoas na feira

[Refrão]
Car[G]rega a Kombi e [D]conta até três
[A]Toca pra mil, mesmo [Bm]sendo só seis
[G]Quando empilharem as [D]mesas do [Bm]bar
A [G]gente car[A]rega e vai [D]lá

[Verso 2]
Pa[D]garam com caldo e pastel
A [G]dona cantou feito [D]mel
Dei[Bm]xou o contato no [G]bumbo
Na [A]sexta ela pega o rumo`,
    },
  ],
};
