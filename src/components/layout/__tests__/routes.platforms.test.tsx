import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';

import { renderApp } from '@/testing/renderApp';

const CONTROL_ROLES = ['button', 'radio', 'link', 'switch', 'checkbox', 'adjustable', 'slider'];

const ROUTES = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !/(_layout|\+not-found)\.tsx$/.test(file))
  .map(
    (file) =>
      `/${file.replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, '').replace(/\[\w+\]/, 'unknown-id')}`,
  )
  .sort();

describe.each(ROUTES)('%s', (route) => {
  it('renders without an error or a warning', async () => {
    const problems = [];
    jest.spyOn(console, 'error').mockImplementation((...message) => problems.push(message));
    jest.spyOn(console, 'warn').mockImplementation((...message) => problems.push(message));
    await renderApp(route);
    problems.push(
      ...screen
        .queryAllByText(/Something went wrong|Page not found/)
        .map(({ children }) => children),
    );
    expect(problems).toEqual([]);
  });

  it('names every control', async () => {
    await renderApp(route);
    const unnamedRoles = CONTROL_ROLES.filter(
      (role) =>
        screen.queryAllByRole(role).length >
        screen.queryAllByRole(role, { name: /\p{L}|\d/u }).length,
    );
    expect(unnamedRoles).toEqual([]);
  });
});
