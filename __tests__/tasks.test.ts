import { tickTask } from '../src/store/effects/tasks';
import { selectTodayTasks } from '../src/store/selectors';
import { taskDeleted, taskEdited, taskMoved } from '../src/store/slices/tasks';
import { plan, readyApp, TODAY } from './support/app';

let app;
const tasks = () => selectTodayTasks(app.state());
const titles = () => tasks().map(task => task.title);
const idOf = title => tasks().find(task => task.title === title).id;
const add = (...names) => app.run(...names.map(plan));
const tick = title => app.run(tickTask(idOf(title)));

beforeEach(async () => {
    app = await readyApp();
    await add('Draft report', 'Call Sam', 'Read');
});

test('ticking a task counts it for the day, and unticking takes it out', async () => {
    await tick('Draft report');
    expect([tasks()[0].done, tasks()[0].doneAt, app.day().tasksDone]).toEqual([true, '2026-03-10T09:00:00.000Z', 1]);
    await tick('Draft report');
    expect([tasks()[0].done, tasks()[0].doneAt, app.day().tasksDone]).toEqual([false, null, 0]);
    expect(app.server.user().days[TODAY].tasksDone).toBe(0);
});

test('edits, deletions and the order outlast a kill', async () => {
    await app.run(
        taskMoved({ id: idOf('Read'), places: -2 }),
        taskEdited({ id: idOf('Call Sam'), title: 'Call Kim', plannedMin: 15 }),
        taskDeleted(idOf('Draft report')),
    );
    await add('Walk');
    await app.launch();
    expect([titles(), tasks()[1].plannedMin]).toEqual([['Read', 'Call Kim', 'Walk'], 15]);
});

test('a task moved past either end of the list stays there', async () => {
    await app.run(taskMoved({ id: idOf('Draft report'), places: -1 }), taskMoved({ id: idOf('Read'), places: 1 }));
    expect(titles()).toEqual(['Draft report', 'Call Sam', 'Read']);
});

test.each([
    ['at midnight with the app open', () => app.pass(14 * 60)],
    ['after days with the app closed', () => app.reopenAfter(9 * 24 * 60)],
])('unfinished tasks carry over %s, and count on the day they are done', async (_, moveOn) => {
    await tick('Call Sam');
    await moveOn();
    expect(titles()).toEqual(['Draft report', 'Read']);
    await tick('Read');
    await tick('Draft report');
    expect([app.day(TODAY).tasksDone, app.day().tasksDone]).toEqual([1, 2]);
});

test('a flight back into yesterday finds that day’s whole list', async () => {
    await tick('Call Sam');
    await app.pass(15 * 60);
    await app.travelTo('America/New_York');
    expect(titles()).toEqual(['Draft report', 'Call Sam', 'Read']);
});
