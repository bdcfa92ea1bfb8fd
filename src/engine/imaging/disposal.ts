type Resource = { dispose(): void };

/** Returns `resource`, which is disposed of when the scope ends. */
export type TrackResource = <T extends Resource>(resource: T) => T;

export async function withDisposalScope<T>(
  callback: (track: TrackResource) => T | Promise<T>,
): Promise<T> {
  const resources: Resource[] = [];
  try {
    return await callback((resource) => {
      resources.unshift(resource);
      return resource;
    });
  } finally {
    for (const resource of resources) resource.dispose();
  }
}
