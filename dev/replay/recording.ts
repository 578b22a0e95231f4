import * as v from 'valibot';

const MAX_MEGABYTES = 20;

/** In the order of Android's constants, which start at 2 and at 0. */
export const BATTERY_STATUSES = ['charging', 'discharging', 'notCharging', 'full'] as const;
export const REPORTING_MODES = ['continuous', 'on-change', 'one-shot', 'special-trigger'] as const;

const text = v.nullish(v.string());
const number = v.nullish(v.number());
const texts = v.record(v.string(), v.string());

const Sensor = v.object({
  type: v.number(),
  ...v.entriesFromList(['name', 'vendor', 'stringType'], text),
  ...v.entriesFromList(
    ['version', 'maxRange', 'resolution', 'powerMa', 'minDelayUs', 'maxDelayUs', 'fifoMax', 'fifoReserved'],
    number,
  ),
  reportingMode: v.nullish(v.picklist(REPORTING_MODES)),
  wakeUp: v.nullish(v.boolean()),
});

const PARTS = {
  files: texts,
  props: texts,
  zones: v.array(v.object({ type: v.string(), temp: text })),
  battery: v.array(v.object({ status: v.picklist(BATTERY_STATUSES), current: number, voltage: number })),
  sensors: v.array(Sensor),
  trace: v.object({
    type: v.number(),
    samples: v.array(v.tupleWithRest([v.number()], v.nullable(v.number()))),
  }),
};

const Schema = v.pipe(
  v.partial(v.object(PARTS)),
  v.check((parts) => Object.keys(parts).length > 0, `it has none of ${Object.keys(PARTS).join(', ')}`),
);

export type Recording = v.InferOutput<typeof Schema>;

/** Rejects with a message that names the file and the cause. */
export async function readRecording(name: string, open: () => Blob | Promise<Blob>): Promise<Recording> {
  try {
    const file = await open();
    if (file.size > MAX_MEGABYTES * 1e6) throw new Error(`it is larger than ${MAX_MEGABYTES} MB`);
    return v.parse(Schema, JSON.parse(await file.text()), { abortEarly: true });
  } catch (error) {
    const place = v.isValiError(error) && v.getDotPath(error.issues[0]);
    throw new Error(`${name} is not a recording: ${place ? `${place}: ` : ''}${(error as Error).message}`);
  }
}
