export interface BatchInfo {
  name: string;
  deviceId: string;
  sequence: number;
}

export function formatBatchName(deviceId: string, sequence: number): string {
  return `${deviceId}-${sequence}`;
}

/** Returns each batch once, in ascending `sequence`, and omits names in another format. */
export function parseBatchNames(names: readonly string[]): BatchInfo[] {
  return [...new Set(names)]
    .flatMap((name) => {
      const [, deviceId, sequence] = /^(.+)-(\d+)$/.exec(name) ?? [];
      return deviceId ? { name, deviceId, sequence: Number(sequence) } : [];
    })
    .sort((first, second) => first.sequence - second.sequence);
}
