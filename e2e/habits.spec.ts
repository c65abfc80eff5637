import { expect, test } from './support';

const DAY_MIN = 24 * 60;

test('a third day at the goal makes a streak of 3 and its milestone @acceptance-06', async ({ app, phone, user }) => {
    await user.onboard({ goal: 30 });
    const sheet = app.getByRole('dialog');

    for (const day of [1, 2, 3]) {
        await user.start('Focus', 30);
        await phone.passMinutes(30);
        await expect(sheet).toContainText(`Goal met${day}-day streak`);
        await expect(sheet.getByText('New milestone')).toHaveCount(day === 3 ? 1 : 0);
        await user.tap('Done');
        await phone.passMinutes(DAY_MIN - 30);
    }

    await user.openTab('Progress');
    await expect(app.getByLabel('Current streak: 3 days')).toBeVisible();
    await expect(app.getByText('Earned Mar 12, 2026')).toBeVisible();
    await expect(app.getByLabel('Thursday: 30 minutes, goal met')).toBeVisible();
    await phone.passMinutes(DAY_MIN);
    await expect(app.getByLabel('Current streak: 0 days')).toBeVisible();
    await expect(app.getByLabel('Best streak: 3 days')).toBeVisible();
});

test('a task is added and ticked, and an empty title is refused @acceptance-07', async ({ app, page, user }) => {
    await user.onboard();
    await user.openTab('Tasks');
    await expect(app.getByText('Plan your first task.')).toBeVisible();
    await user.tap('Add task');
    await user.field('Title').fill('   ');
    await user.tap('Save');
    await expect(app.getByRole('alert')).toHaveText('Give the task a title.');
    await user.field('Title').fill('報'.repeat(121));
    await user.tap('Save');
    await expect(app.getByRole('alert')).toContainText('at most 120');
    await expect(user.field('Title')).toHaveValue('報'.repeat(121));
    await user.field('Title').fill(' Draft report ');
    await user.tap('Save');

    const stored = page.waitForResponse('**/stats/day');
    const task = app.getByRole('checkbox', { name: 'Draft report', exact: true });
    await task.click();
    await expect(task).toBeChecked();
    expect(await (await stored).json()).toMatchObject({ date: '2026-03-10', tasksDone: 1 });
});

test('tasks are dragged, edited and deleted, and turn over at midnight', async ({ app, page, phone, user }) => {
    const order = () => app.getByRole('checkbox').evaluateAll(boxes => boxes.map(box => box.ariaLabel));
    await user.onboard();
    await user.addTasks('One', 'Two', 'Three');

    const { x, y } = (await user.button('Reorder One').boundingBox())!;
    await page.mouse.move(x + 20, y + 20);
    await page.mouse.down();
    for (let moved = 0; moved <= 140; moved += 10) {
        await page.waitForTimeout(moved ? 30 : 400);
        await page.mouse.move(x + 20, y + 20 + moved);
    }
    await page.mouse.up();
    await expect.poll(order).toEqual(['Two', 'Three', 'One']);

    await user.tap('Three');
    await user.field('Title').fill('<b>Drei</b>');
    await user.field('Planned minutes (optional)').fill('1h 30');
    await user.tap('Save');
    await expect(user.button('<b>Drei</b> 1 h 30 min')).toBeVisible();
    await app.getByRole('checkbox', { name: 'Two' }).click();

    await phone.passMinutes(14 * 60);
    await expect(app.getByText('Wednesday, March 11')).toBeVisible();
    await expect.poll(order).toEqual(['<b>Drei</b>', 'One']);
    await user.tap('One');
    await user.tap('Delete task');
    await phone.relaunch();
    await user.openTab('Tasks');
    await expect.poll(order).toEqual(['<b>Drei</b>']);
});

test('reminders come with the app closed, but not once the goal is met', async ({ phone, user }) => {
    await user.onboard({ goal: 15 });
    await user.start('Focus', 15);
    await phone.kill();
    await phone.lock();
    await phone.passMinutes(12 * 60);
    await expect(phone.notifications).toHaveCount(0);

    await phone.passMinutes(2 * DAY_MIN);
    await expect(phone.notifications).toHaveText([/Time to focus/, /Keep your streak going/, /Time to focus/]);
});
