import { runCommand } from '@Store/runCommand';
import { createTestRuntime } from '@test/createTestServices';
import { createArea, createProject, createTask } from '@test/factories';

import { deleteArea } from './areaCommands';
import { getArea, getTaskArea } from './getTaskArea';

test('deleting an area with 2 projects and 9 tasks keeps all of them, without an area', async () => {
  const runtime = await createTestRuntime({
    records: {
      area: [createArea({ id: 'home' })],
      project: ['roof', 'garden'].map((id) => createProject({ id, areaId: 'home' })),
      task: [{ projectId: 'roof' }, { projectId: 'garden' }, { areaId: 'home' }].flatMap((fields) =>
        Array.from({ length: 3 }, () => createTask({ ...fields, status: 'next' })),
      ),
    },
  });

  runCommand(runtime, ({ areas }, { now }) => deleteArea('home', areas, now));

  const records = runtime.recordStore.getState();
  const projectAreas = [...records.projects.values()].map(({ areaId }) =>
    getArea(areaId, records.areas),
  );
  const taskAreas = [...records.tasks.values()].map((task) => getTaskArea(task, records));
  expect(projectAreas).toStrictEqual(Array(2).fill(undefined));
  expect(taskAreas).toStrictEqual(Array(9).fill(undefined));
});
