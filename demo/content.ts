import { moderationApi, newsApi, type Niche, opportunitiesApi, type PostContent, postsApi } from '@textile/contract';
import type { Role } from './cast';
import type { DemoStage } from './stage';
import { swatch } from './swatches';

export async function playPosts({ call, upload, actors, hoursAgo }: DemoStage): Promise<void> {
  async function post(
    role: Role,
    hours: number,
    content: Partial<PostContent> & { body: string },
    pictures: Promise<Buffer>[] = [],
  ): Promise<{ id: string }> {
    hoursAgo(hours);
    const imageUrls = await Promise.all(pictures.map(async (picture) => upload(actors[role], await picture)));
    const { id } = await call(actors[role], postsApi.publish, {
      body: { localId: `demo-${hours}`, type: 'update', visibility: 'public', imageUrls, ...content },
    });
    return { id };
  }

  const advert = await post('giulia', 200, { body: 'Cheap dyestuff, no paperwork, message me today!' });
  await call(actors.rahim, moderationApi.report, { body: { targetType: 'post', targetId: advert.id, reason: 'spam' } });
  await post('ivan', 70, {
    type: 'experience',
    visibility: 'connections',
    body: 'Our first month on air-jet looms: efficiency fell before it rose. Humidity mattered more than any setting.',
  });
  const article = await post('mei', 50, {
    type: 'article',
    title: 'Ending tailing on cold pad batch',
    body: 'Three changes did it: a smaller trough, chilled liquor, and dyes of matched substantivity. None needed a new machine.',
  });
  await post('amara', 20, { body: 'Two colourways for the new check. Which would you put on a shirt?' }, [
    swatch('check', '#B4532A', '#F6E3C5'),
    swatch('check', '#1F5F5B', '#E4F1EA'),
  ]);
  const denim = await post(
    'elif',
    4,
    { body: 'First lot with pre-reduced indigo is off the range. Same depth, far less hydrosulphite.' },
    [swatch('twill', '#1E3A6E', '#3E62A3')],
  );

  hoursAgo(3.5);
  for (const role of ['elif', 'priya', 'rahim'] as const) await call(actors[role], postsApi.like, { params: article });
  for (const role of ['ivan', 'maria'] as const) await call(actors[role], postsApi.like, { params: denim });
  await call(actors.priya, postsApi.comment, {
    params: article,
    body: { body: 'Which temperature did you settle on?' },
  });
  await call(actors.ivan, postsApi.comment, { params: denim, body: { body: 'How is the rubbing fastness?' } });
}

export async function playOpportunities({ call, actors, hoursAgo }: DemoStage): Promise<void> {
  const usual = {
    remote: false,
    description:
      'A fictional listing. You would own the work from first trial to bulk, with a small team and a well-equipped lab.',
  };
  hoursAgo(120);
  await call(actors.maria, opportunitiesApi.post, {
    body: {
      ...usual,
      kind: 'job',
      title: 'Senior colourist, home textiles',
      niche: 'dyeing_finishing',
      skills: ['Colour matching, Reactive dyeing'],
      country: 'PT',
      location: 'Guimarães',
    },
  });
  await call(actors.selam, opportunitiesApi.post, {
    body: {
      ...usual,
      kind: 'project',
      title: 'Chemical inventory for six dye houses',
      niche: 'sustainability',
      skills: ['ZDHC, Higg FEM'],
      country: 'ET',
      remote: true,
    },
  });
  const { id } = await call(actors.mei, opportunitiesApi.post, {
    body: {
      ...usual,
      kind: 'job',
      title: 'Lab dip technician',
      niche: 'dyeing_finishing',
      skills: ['Lab dips, Spectrophotometry'],
      country: 'VN',
    },
  });
  hoursAgo(10);
  await call(actors.tomas, opportunitiesApi.post, {
    body: {
      ...usual,
      kind: 'collaboration',
      title: 'Alpaca intarsia capsule',
      niche: 'knitting',
      skills: ['Intarsia, Yarn dyeing'],
      country: 'PE',
    },
  });
  await call(actors.rahim, opportunitiesApi.apply, {
    params: { id },
    body: { message: 'I have run a knit dyeing lab for six years.', includeProfile: true },
  });
}

export async function playNews({ call, upload, actors: { editor }, hoursAgo }: DemoStage): Promise<void> {
  const items: [headline: string, region: string, niches: Niche[], picture: Promise<Buffer> | undefined][] = [
    ['Spinners report firmer demand for compact yarn', 'South Asia', ['spinning', 'fibres'], undefined],
    [
      'Knitters test recycled wool at fine gauge',
      'Europe',
      ['knitting', 'sustainability'],
      swatch('knit', '#7A2E3B', '#C76B78'),
    ],
    [
      'Dye houses pool their effluent treatment',
      'South-East Asia',
      ['dyeing_finishing', 'sustainability'],
      swatch('twill', '#0F5F5C', '#3FA39B'),
    ],
  ];
  for (const [index, [headline, region, niches, picture]] of items.entries()) {
    hoursAgo(60 - index * 25);
    const body = {
      headline,
      region,
      niches,
      summary: 'A fictional story, written for the demo.',
      body: 'None of this happened. An editor writes items like this one in the app, and members filter them by niche.',
      sourceName: 'Fictional Textile Daily',
      sourceUrl: 'https://news.example',
      imageUrl: picture && (await upload(editor, await picture)),
    };
    const { id } = await call(editor, newsApi.create, { body });
    await call(editor, newsApi.publish, { params: { id } });
  }
}
