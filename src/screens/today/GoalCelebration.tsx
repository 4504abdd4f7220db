const GoalCelebration = () => null;

export default GoalCelebration;
