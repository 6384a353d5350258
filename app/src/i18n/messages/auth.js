export const en = {
  welcome: {headline: 'Find your people.\nMake the plan.'},
};

export const es = {
  welcome: {headline: 'Encontrá tu gente.\nArmá el plan.'},
};
