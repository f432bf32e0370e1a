import { connectionsApi, profilesApi } from '@textile/contract';
import { openSocket } from '../bench/client';
import type { Role } from './cast';
import type { DemoStage } from './stage';
import { swatch } from './swatches';

const DAYS = 24;

export async function playNetwork({ url, call, upload, actors, hoursAgo }: DemoStage): Promise<void> {
  const invite = async (from: Role, to: Role, note?: string): Promise<string> =>
    (await call(actors[from], connectionsApi.invite, { body: { addresseeId: actors[to].id, note } })).id;
  async function connect(from: Role, to: Role, note?: string): Promise<string> {
    const { conversationId = '' } = await call(actors[to], connectionsApi.accept, {
      params: { id: await invite(from, to, note) },
    });
    return conversationId;
  }
  async function say(conversationId: string, lines: [Role, hours: number, body: string][]): Promise<void> {
    for (const [role, hours, body] of lines) {
      hoursAgo(hours);
      const socket = await openSocket(url, actors[role].token);
      const { message } = await socket.emitWithAck('message:send', {
        conversationId,
        body,
        clientId: `${conversationId}:${hours}`,
      });
      await socket.emitWithAck('thread:read', { conversationId, seq: message.seq });
      socket.close();
    }
  }

  hoursAgo(80 * DAYS);
  const { mei } = actors;
  await call(mei, profilesApi.addExperience, {
    body: {
      title: 'Dye house manager',
      organisation: 'Fictional Mills',
      startDate: '2021-03-01',
      endDate: null,
      description: 'Twelve jet machines and the colour lab.',
    },
  });
  await call(mei, profilesApi.addExperience, {
    body: {
      title: 'Lab colourist',
      organisation: 'Invented Knits',
      startDate: '2016-08-01',
      endDate: '2021-02-28',
      description: '',
    },
  });
  await call(mei, profilesApi.setAchievements, {
    body: { achievements: ['Raised right-first-time from 78% to 94%', 'Cut water per kilo by a third'] },
  });
  await call(actors.elif, profilesApi.setContactDetails, {
    body: { email: 'elif@demo.example', phone: '', website: 'https://laundry.example' },
  });
  await call(actors.elif, profilesApi.setPhoto, {
    body: { url: await upload(actors.elif, await swatch('twill', '#1E3A6E', '#7FA3D8')) },
  });
  await call(actors.amara, profilesApi.setPhoto, {
    body: { url: await upload(actors.amara, await swatch('check', '#B4532A', '#F6E3C5')) },
  });

  const withElif = await connect('elif', 'mei', 'We met at the denim fair. I would like to compare notes on indigo.');
  const withIvan = await connect('mei', 'ivan');
  const withXiaoming = await connect('xiaoming', 'mei');
  const withStale = await connect('stale', 'mei');
  await connect('mei', 'amara');
  for (const other of ['priya', 'rahim', 'maria', 'ivan'] as const) await connect('elif', other);
  for (const other of ['priya', 'rahim', 'selam'] as const) await connect('xiaoming', other);
  await call(mei, connectionsApi.savePrivateNote, {
    params: { id: actors.stale.id },
    body: { note: 'Knows who still scours small lots.' },
  });

  await say(withStale, [
    ['stale', 72 * DAYS, 'Thank you for the shade card. I will write when the spring clip is in.'],
  ]);
  await say(withIvan, [
    ['mei', 6 * DAYS, 'Which size do you use on the 7s warp?'],
    ['ivan', 6 * DAYS - 1, 'Modified starch, no PVA. It washes out at 80 °C.'],
  ]);
  await say(withElif, [
    ['elif', 27, 'Are you still seeing tailing on the navy?'],
    ['mei', 26.8, 'Much less. We cut the trough to 18 litres and chilled the liquor to 22 °C.'],
    ['elif', 26.5, 'Good to know. Did the fixation time change?'],
    ['mei', 2, 'Up from 12 hours to 14. Delta E is under 0.6 from end to end now.'],
    ['elif', 1.9, 'I will try it on Thursday’s lot.'],
    ['mei', 1.8, 'Send me the readings when you have them!'],
  ]);
  await say(withXiaoming, [
    ['xiaoming', 0.6, 'The buyer approved lab dip B.'],
    ['xiaoming', 0.5, 'Can you start bulk next week? 谢谢!'],
  ]);

  hoursAgo(30);
  await invite('mei', 'layla', 'Could I ask you about combed 40s for a pale shade?');
  await invite('maria', 'mei');
  hoursAgo(3);
  await invite('priya', 'mei', 'Elif says you have solved tailing on cold pad batch. I would love to hear how.');
}
