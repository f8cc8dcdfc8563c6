import { save } from './common';

export const AREAS = ['Health', 'Work', 'Money', 'Family', 'Partner', 'Friends', 'Growth', 'Fun'];

export async function addGoal(user, title, newHabit?: string) {
  await user.tap('Add goal');
  await user.type('Title', title);
  await user.type('Plan', 'A little more each week');
  await user.type('System', 'Before breakfast');
  if (newHabit) {
    await user.tap('New habit', 'radio');
    await user.type('Name', newHabit);
  }
  await save(user);
}
